import {TZDate} from '@date-fns/tz';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {proposeActivity} from '@tests/support/app/activityActions';
import {
  chooseMeetingPoint,
  chooseStart,
  fillRequiredFields,
  fillTitleAndEffort,
  openCreateForm,
  typeText,
} from '@tests/support/app/activityFormActions';
import {pressButton} from '@tests/support/app/pressButton';
import {renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';
import {addDays, setHours, startOfDay} from 'date-fns';
import {range} from 'es-toolkit';

// No other test proposes an activity around this town, so its map shows one pin.
const CAHORS = {homeLat: 44.4491, homeLon: 1.4366, homeLabel: 'Cahors'};

test('2. a created trail run appears on another member’s map with its pace', async () => {
  const [organiser, viewer] = await Promise.all([createMember(), createMember(CAHORS)]);
  const tomorrow = startOfDay(addDays(TZDate.tz('Europe/Paris'), 1));
  renderApp(organiser);
  await openCreateForm();
  fireEvent.press(screen.getByRole('radio', {name: 'Trail'}));
  fireEvent.press(screen.getByRole('radio', {name: 'Intermediate'}));
  await fillTitleAndEffort('Sunrise on the causse');
  await chooseStart(setHours(tomorrow, 7));
  await chooseMeetingPoint('cahors', /^Cahors, 46/);
  typeText('Maximum people', '4');
  await pressButton('Publish');
  await screen.findByText('Your activity is published.');
  screen.unmount();

  renderApp(viewer);
  await pressButton('Map');
  fireEvent.press(await screen.findByLabelText(/^Pin /));

  expect(await screen.findByRole('button', {name: /Sunrise on the causse/})).toHaveTextContent(
    /Tomorrow 07:00.*7:00\smin\/km/,
  );
});

test('7. a minimum of 5 with a maximum of 3 shows an inline error and blocks saving', async () => {
  const member = await createMember();
  renderApp(member);
  await openCreateForm();
  await fillRequiredFields('Sunrise on the Semnoz');
  const callFunction = jest.spyOn(member.firebase, 'callFunction');
  typeText('Minimum people', '5');
  typeText('Maximum people', '3');

  await pressButton('Publish');

  expect(await screen.findByText('The minimum can’t be above the maximum.')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalledWith('createActivity', expect.anything());
});

test('9. a fourth activity opens Premium, and is published after a sandbox purchase', async () => {
  const member = await createMember();
  await Promise.all(range(3).map(() => proposeActivity(member)));
  renderApp(member);
  await openCreateForm();
  await fillRequiredFields('Fourth outing');
  await pressButton('Publish');
  await screen.findByText('The free limit is 3 open activities. Your draft is saved.');
  await waitFor(() => expect(screen.getByRole('button', {name: 'Subscribe'})).toBeEnabled());

  await pressButton('Subscribe');

  expect(await screen.findByRole('heading', {name: 'Fourth outing'})).toBeOnTheScreen();
});
