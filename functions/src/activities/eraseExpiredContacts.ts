import type {Dependencies} from '../Dependencies';
import {getActivityDetailsRef, getParticipationsRef} from '../firestore/references';
import {processDueTimers} from './processDueTimers';

/** Erases the copies of members' contacts once the activity's chat is read-only. */
export async function eraseExpiredContacts({clock}: Dependencies): Promise<void> {
  await processDueTimers('contactErasureAt', clock.getNow(), async (transaction, {id}) => {
    const accepted = await transaction.get(
      getParticipationsRef(id).where('status', '==', 'accepted'),
    );

    transaction.update(getActivityDetailsRef(id), {
      organiserPhone: null,
      organiserContactEmail: null,
    });
    for (const {ref} of accepted.docs) {
      transaction.update(ref, {phone: null, contactEmail: null});
    }
    return 'done';
  });
}
