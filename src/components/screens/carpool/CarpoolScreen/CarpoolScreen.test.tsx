import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {createActivityScenario, joinActivity} from '@tests/support/app/activityActions';
import {offerRide, takeSeat} from '@tests/support/app/carpoolActions';
import {renderApp} from '@tests/support/app/renderApp';
import type {TestMember} from '@tests/support/app/testMembers';
import {addDays} from 'date-fns';

function openCarpool(member: TestMember, activityId: string) {
  renderApp(member, {path: `activities/${activityId}/carpool`});
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

/** Camille offers 2 seats, and Nora is accepted in the activity. */
async function createOfferScenario() {
  const {organiser: driver, member: rider, activityId} = await createActivityScenario();
  await joinActivity(rider, driver, activityId);
  return {driver, rider, activityId, offerKey: await offerRide(driver, activityId, 2)};
}

test('publishes an offer from the empty state', async () => {
  const {organiser, activityId} = await createActivityScenario();
  openCarpool(organiser, activityId);

  await pressButton('Offer a ride');
  await pressButton(/^Leaving from/);
  fireEvent.changeText(await screen.findByPlaceholderText('Town, postcode or address'), 'Rumilly');
  await pressButton(/^Rumilly, 74150/);
  await pressButton('Publish my ride');

  expect(await screen.findByText('3 seats left')).toBeOnTheScreen();
});

test('shows an inline error for a departure after the start', async () => {
  const {driver, activityId} = await createOfferScenario();
  openCarpool(driver, activityId);

  await pressButton('Edit');
  await pressButton(/^Departure time/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), addDays(new Date(), 4).toISOString());

  expect(await screen.findByText('Leave before the activity starts.')).toBeOnTheScreen();
});

test('shows a request as waiting for the driver', async () => {
  const {rider, activityId} = await createOfferScenario();
  openCarpool(rider, activityId);

  await pressButton('Ask for a seat');

  expect(await screen.findByText('Waiting for Camille to confirm your seat.')).toBeOnTheScreen();
});

test('takes a seat when the driver confirms a request', async () => {
  const {driver, rider, activityId, offerKey} = await createOfferScenario();
  await rider.firebase.callFunction('requestCarpoolSeat', offerKey);
  openCarpool(driver, activityId);

  await pressButton('Confirm Nora');

  expect(await screen.findByText('1 seat left')).toBeOnTheScreen();
});

test('frees the seat that a rider gives up', async () => {
  const {driver, rider, activityId, offerKey} = await createOfferScenario();
  await takeSeat(rider, driver, offerKey);
  openCarpool(rider, activityId);

  await pressButton('Give up my seat');
  await pressButton('Yes, give it up');

  expect(await screen.findByText('2 seats left')).toBeOnTheScreen();
});
