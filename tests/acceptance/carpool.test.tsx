import {screen} from '@testing-library/react-native';
import {createActivityScenario, joinActivity} from '@tests/support/app/activityActions';
import {offerRide, takeSeat} from '@tests/support/app/carpoolActions';
import {renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';

test('8. Carpool seats: the third request on 2 confirmed seats shows "no seats left"', async () => {
  const {organiser: driver, member, activityId} = await createActivityScenario();
  const riders = await Promise.all([createMember({alias: 'Inès'}), createMember({alias: 'Sam'})]);
  for (const participant of [member, ...riders]) {
    await joinActivity(participant, driver, activityId);
  }
  const offerKey = await offerRide(driver, activityId, 2);
  await member.firebase.callFunction('requestCarpoolSeat', offerKey);
  for (const rider of riders) {
    await takeSeat(rider, driver, offerKey);
  }

  renderApp(member, {path: `activities/${activityId}/carpool`});

  expect(await screen.findByText(/Camille has no seats left/)).toBeOnTheScreen();
  expect(screen.getByText('No seats left')).toBeOnTheScreen();
  expect(await screen.findByText('Inès')).toBeOnTheScreen();
  expect(screen.getByText('Sam')).toBeOnTheScreen();
  await expect(
    driver.firebase.callFunction('confirmCarpoolSeat', {...offerKey, userId: member.uid}),
  ).rejects.toMatchObject({details: {reason: 'no_seats_left'}});
});
