import {randomUUID} from 'node:crypto';
import {addDays} from 'date-fns';
import type {TestMember} from './testMembers';

/** Leaves before an activity of `proposeActivity` starts. */
export async function offerRide(driver: TestMember, activityId: string, seats: number) {
  const offerKey = {activityId, offerId: randomUUID()};
  await driver.firebase.callFunction('createCarpoolOffer', {
    ...offerKey,
    fromLabel: 'Annecy station',
    fromLat: 45.902,
    fromLon: 6.121,
    departAt: addDays(new Date(), 2).toISOString(),
    seats,
  });
  return offerKey;
}

export async function takeSeat(
  rider: TestMember,
  driver: TestMember,
  offerKey: {activityId: string; offerId: string},
) {
  await rider.firebase.callFunction('requestCarpoolSeat', offerKey);
  await driver.firebase.callFunction('confirmCarpoolSeat', {...offerKey, userId: rider.uid});
}
