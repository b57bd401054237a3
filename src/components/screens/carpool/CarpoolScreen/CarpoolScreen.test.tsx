import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createActivityScenario, joinActivity} from '@tests/support/app/activityActions';
import {offerRide, takeSeat} from '@tests/support/app/carpoolActions';
import {readDocument, writeDocument} from '@tests/support/app/emulatorData';
import {pressButton} from '@tests/support/app/pressButton';
import {renderApp} from '@tests/support/app/renderApp';
import {storeBlockedRequests} from '@tests/support/app/storeBlockedRequests';
import type {TestMember} from '@tests/support/app/testMembers';
import {addDays} from 'date-fns';
import {LIVE_PAGE_SIZE} from '@/hooks/usePagedLiveQuery';

function openCarpool(member: TestMember, activityId: string) {
  renderApp(member, {path: `activities/${activityId}/carpool`});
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

test('shows a request that follows a full page of blocked members’ requests', async () => {
  const {driver, rider, activityId, offerKey} = await createOfferScenario();
  await rider.firebase.callFunction('requestCarpoolSeat', offerKey);
  const seatsPath = `activities/${activityId}/carpoolOffers/${offerKey.offerId}/seats`;
  const seat = await readDocument(`${seatsPath}/${rider.uid}`);
  await storeBlockedRequests(driver, LIVE_PAGE_SIZE, (userId, createdAt) =>
    writeDocument(`${seatsPath}/${userId}`, {...seat, userId, alias: 'Hugo', createdAt}),
  );

  openCarpool(driver, activityId);

  expect(await screen.findByRole('button', {name: 'Confirm Nora'})).toBeOnTheScreen();
});

test('frees the seat that a rider gives up', async () => {
  const {driver, rider, activityId, offerKey} = await createOfferScenario();
  await takeSeat(rider, driver, offerKey);
  openCarpool(rider, activityId);

  await pressButton('Give up my seat');
  await pressButton('Yes, give it up');

  expect(await screen.findByText('2 seats left')).toBeOnTheScreen();
});

test('removes a request that the driver declines', async () => {
  const {driver, rider, activityId, offerKey} = await createOfferScenario();
  await rider.firebase.callFunction('requestCarpoolSeat', offerKey);
  openCarpool(driver, activityId);

  await pressButton('Decline Nora');

  await screen.findByText('Request declined.');
  await waitFor(() => expect(screen.queryByText('1 seat request')).not.toBeOnTheScreen());
});

test('returns to the empty state when the driver cancels the only offer', async () => {
  const {driver, activityId} = await createOfferScenario();
  openCarpool(driver, activityId);

  await pressButton('Cancel ride');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
});

test('stays on the carpool when a save completes after its form was closed', async () => {
  const {driver, activityId} = await createOfferScenario();
  openCarpool(driver, activityId);
  await pressButton('Edit');
  let completeSave = () => {};
  jest.spyOn(driver.firebase, 'callFunction').mockReturnValueOnce(
    new Promise<void>((resolve) => {
      completeSave = resolve;
    }),
  );
  await pressButton('Save');
  await pressButton('Close');

  await act(async () => completeSave());

  await screen.findByText('Your ride is updated.');
  expect(screen.getByText('2 seats left')).toBeOnTheScreen();
});
