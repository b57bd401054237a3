import {screen, userEvent} from '@testing-library/react-native';
import {proposeActivity} from '@tests/support/app/activityActions';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';
import {ANNECY} from '@tests/support/documentFactories';

// No other test proposes an activity near these towns.
const MENDE = {homeLat: 44.52, homeLon: 3.5, homeLabel: 'Mende'};
const VANNES = {homeLat: 47.66, homeLon: -2.76, homeLabel: 'Vannes'};

test('1. Empty start: with no activity nearby, Discover offers to propose one', async () => {
  renderApp(await createMember(MENDE));
  await screen.findByText('No activity here yet — propose one');

  // The first is the empty state's; the last is the tab bar's.
  await userEvent.press(screen.getAllByRole('button', {name: 'Propose an activity'})[0]);

  expect(await screen.findByRole('button', {name: 'Publish'})).toBeOnTheScreen();
});

test('12. Location fallback: with location denied, Discover centres on the home area', async () => {
  const [organiser, member] = await Promise.all([createMember(), createMember(VANNES)]);
  const activityId = await proposeActivity(organiser, {
    meetLat: VANNES.homeLat,
    meetLon: VANNES.homeLon,
  });
  const device = createFakeDevice();
  Object.assign(device.location, {permission: 'denied', position: ANNECY});

  renderApp(member, {device});
  await screen.findByRole('heading', {name: 'Near Vannes'});
  await userEvent.press(screen.getByRole('button', {name: 'Map'}));

  expect(await screen.findByLabelText(new RegExp(`^Pin .*${activityId}`))).toBeOnTheScreen();
  expect(screen.getByLabelText('Circle 10 km')).toHaveAccessibilityValue({
    text: /"centre":{"lat":47.66,"lon":-2.76}/,
  });
});
