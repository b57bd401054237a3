import type {Activity} from '@sillage/domain/activities/activity';
import type {Point} from '@sillage/domain/geo/point';
import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {writeDocument} from '@tests/support/app/emulatorData';
import {pressButton} from '@tests/support/app/pressButton';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';
import {buildActivityAt} from '@tests/support/discoverFixtures';
import {addDays} from 'date-fns';
import {Platform} from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

const LONDON = {lat: 51.5, lon: -0.12};
const MAYOTTE = {lat: -12.78, lon: 45.23, regionCode: '06'};

/** A point in central France, over 20 km from that of any other index or platform. */
function getTestPoint(index: number): Point {
  return {lat: 45 + index / 4, lon: Platform.OS === 'ios' ? 1 : 2};
}

async function createActivityAt(point: Point, title: string, overrides: Partial<Activity> = {}) {
  const id = `${title} ${point.lat} ${point.lon}`;
  const startAt = addDays(new Date(), 3);
  const fields = {id, title, startAt, endAt: addDays(startAt, 1), ...overrides};
  await writeDocument(`activities/${id}`, buildActivityAt(point, fields));
  return id;
}

function createMemberAt({lat, lon}: Point) {
  return createMember({homeLat: lat, homeLon: lon, homeLabel: 'Home town'});
}

function createDeviceAt(position: Point, permission = 'granted') {
  const device = createFakeDevice();
  Object.assign(device.location, {permission, position});
  return device;
}

async function pressChip(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', {name}));
}

test('centres on the device once the member accepts the offer', async () => {
  const position = getTestPoint(1);
  await createActivityAt(position, 'Near the device');
  const device = createDeviceAt(position, 'undetermined');
  renderApp(await createMemberAt(getTestPoint(0)), {device});

  await pressButton('Use my location to see what’s nearby');
  await pressButton('Continue');

  expect(await screen.findByText('Near the device')).toBeOnTheScreen();
});

test('falls back to the home area when the device is outside France', async () => {
  renderApp(await createMemberAt(getTestPoint(0)), {device: createDeviceAt(LONDON)});

  await screen.findByText('You’re outside France, so these are around your home.');

  expect(screen.getByRole('heading', {name: 'Near Home town'})).toBeOnTheScreen();
});

test('without a location or a home, shows all France and asks for a town', async () => {
  renderApp(await createMember({homeLat: null, homeLon: null, homeLabel: null}));
  await screen.findAllByRole('heading', {name: 'All France'});

  await pressButton('Search a town to see what’s nearby');
  fireEvent.changeText(await screen.findByPlaceholderText(/town|address/i), 'Rodez');
  await userEvent.press((await screen.findAllByRole('button', {name: /^Rodez/}))[0]);

  expect(await screen.findByRole('heading', {name: 'Near Rodez'})).toBeOnTheScreen();
});

test('applies the filters of the sheet', async () => {
  const home = getTestPoint(2);
  await Promise.all([
    createActivityAt(home, 'Short and easy', {level: 'beginner', distanceKm: 5}),
    createActivityAt(home, 'Long and easy', {level: 'beginner', distanceKm: 30}),
    createActivityAt(home, 'Short and hard', {level: 'expert', distanceKm: 5}),
  ]);
  renderApp(await createMemberAt(home));

  await pressButton('Filters');
  await pressChip('Beginner');
  await pressChip('10 km');
  await pressButton('Show activities');

  await screen.findByText('Short and easy');
  expect(screen.getAllByText(/^(Short|Long) and/)).toHaveLength(1);
});

test('shows only the activities of the chosen days', async () => {
  const home = getTestPoint(8);
  const tripDay = addDays(new Date(), 30);
  await createActivityAt(home, 'Before the trip');
  await createActivityAt(home, 'During the trip', {startAt: tripDay});
  renderApp(await createMemberAt(home));
  await screen.findByText('Before the trip');

  await pressButton('Filters');
  await pressButton('From, Choose');
  // The fake picker renders in the screen, which the open sheet hides; a real one opens above it.
  const picker = screen.getByLabelText('Date picker', {includeHiddenElements: true});
  fireEvent.changeText(picker, tripDay.toISOString());
  await pressButton('Show activities');

  await screen.findByText('During the trip');
  expect(screen.queryByText('Before the trip')).not.toBeOnTheScreen();
});

test('keeps a filter across a restart, and says when nothing matches it', async () => {
  const home = getTestPoint(3);
  await createActivityAt(home, 'In three days');
  const member = await createMemberAt(home);
  renderApp(member);
  await pressChip('Today');
  screen.unmount();

  renderApp(member);

  expect(await screen.findByText('Nothing matches these filters')).toBeOnTheScreen();
});

test('relaunched offline somewhere else, shows the cached results and the banner', async () => {
  const position = getTestPoint(4);
  await createActivityAt(position, 'Cached outing');
  const member = await createMemberAt(getTestPoint(0));
  renderApp(member, {device: createDeviceAt(position)});
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('sillage.cache')).toContain('Cached outing'),
  );
  screen.unmount();
  const device = createDeviceAt(getTestPoint(5));
  device.network.setConnected(false);

  renderApp(member, {device});

  await screen.findByText(/^You’re offline\./);
  expect(screen.getByText('Cached outing')).toBeOnTheScreen();
});

test('opens the detail screen with the card’s content in its first frame', async () => {
  const home = getTestPoint(9);
  await createActivityAt(home, 'Ridge walk', {notes: 'Bring poles'});
  renderApp(await createMemberAt(home));
  const card = await screen.findByRole('button', {name: /Ridge walk/});

  fireEvent.press(card);

  expect(screen.getByText('Bring poles')).toBeOnTheScreen();
});

test('shows each activity of a stacked pin in turn', async () => {
  const home = getTestPoint(6);
  await createActivityAt(home, 'First at the fountain');
  await createActivityAt(home, 'Second at the fountain');
  renderApp(await createMemberAt(home));
  await pressButton('Map');
  await pressButton(/^Pin First.*, Second/);
  await screen.findByText('First at the fountain');

  await pressButton('Next activity');

  expect(await screen.findByText('Second at the fountain')).toBeOnTheScreen();
});

test('searches the area that the member panned to', async () => {
  const centre = getTestPoint(7);
  const activityId = await createActivityAt(centre, 'Further north');
  renderApp(await createMemberAt(getTestPoint(0)));
  await pressButton('Map');

  fireEvent(screen.getByLabelText('Map camera'), 'panEnd', {centre, zoom: 12});
  await pressButton('Search this area');

  expect(await screen.findByLabelText(`Pin ${activityId}`)).toBeOnTheScreen();
});

test('discards a pan once the camera has moved to another area and back', async () => {
  renderApp(await createMemberAt(getTestPoint(0)));
  await pressButton('Map');
  fireEvent(screen.getByLabelText('Map camera'), 'panEnd', {centre: getTestPoint(7), zoom: 12});
  await pressButton(/10.km/);
  await userEvent.press(await screen.findByRole('radio', {name: /25.km/}));
  await pressButton(/25.km/);

  await userEvent.press(await screen.findByRole('radio', {name: /10.km/}));

  await screen.findByLabelText('Circle 10 km');
  expect(screen.queryByText('Search this area')).not.toBeOnTheScreen();
});

test('shows the pins of a region whose count is pressed', async () => {
  await createActivityAt(MAYOTTE, 'Mont Choungui');
  renderApp(await createMember({homeLat: null, homeLon: null, homeLabel: null}));
  await pressButton('Map');

  await pressButton(/^Bubble 06: /);

  expect(await screen.findByLabelText(/^Pin .*Mont Choungui/)).toBeOnTheScreen();
});
