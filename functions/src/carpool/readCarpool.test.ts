import {setUpBackend} from '@tests/support/backend';
import {
  storeCarpool,
  storeOffer,
  storeParticipant,
  storeSeat,
} from '@tests/support/carpoolFixtures';

import {runTransaction} from '../firestore/transactions';
import {readMemberCarpool} from './readCarpool';

setUpBackend();

/** `rider` has a confirmed seat, and the activity has an unrelated offer with a request. */
async function storeTwoOffers() {
  const {activity, driver, rider, offerKey} = await storeCarpool({confirmedCount: 1});
  const other = await storeOffer(activity);
  await storeSeat(offerKey, rider, 'confirmed');
  await storeSeat(other.offerKey, rider, 'declined');
  await storeSeat(other.offerKey, await storeParticipant(activity), 'requested');
  return {offerKey, members: {driver, rider}};
}

test.each(['driver', 'rider'] as const)(
  "readMemberCarpool returns only the %s's offer and its active seat",
  async (role) => {
    const {offerKey, members} = await storeTwoOffers();

    const carpool = await runTransaction((transaction) =>
      readMemberCarpool(transaction, offerKey.activityId, members[role].uid),
    );

    expect(carpool).toMatchObject({
      offers: [{id: offerKey.offerId}],
      seats: [{offerId: offerKey.offerId, userId: members.rider.uid}],
    });
  },
);
