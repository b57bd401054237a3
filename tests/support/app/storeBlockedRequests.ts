import {addMinutes} from 'date-fns';
import {range} from 'es-toolkit';
import {writeDocument} from './emulatorData';
import type {TestMember} from './testMembers';

/** Stores `requestCount` requests, older than any other, from members whom `owner` has blocked. */
export async function storeBlockedRequests(
  owner: TestMember,
  requestCount: number,
  storeRequest: (userId: string, createdAt: Date) => Promise<void>,
) {
  await Promise.all(
    range(requestCount).flatMap((index) => {
      const blockedUserId = `blocked-${index}`;
      const createdAt = addMinutes(0, index);
      const blockedUser = {blockedUserId, alias: 'Hugo', createdAt};
      return [
        storeRequest(blockedUserId, createdAt),
        writeDocument(`users/${owner.uid}/blockedUsers/${blockedUserId}`, blockedUser),
      ];
    }),
  );
}
