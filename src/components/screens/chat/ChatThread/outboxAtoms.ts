import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import {uniqBy} from 'es-toolkit';
import {atom} from 'jotai';
import {z} from 'zod';
import {createStoredAtom} from '@/state/storedValues';

const outgoingMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  body: z.string(),
  createdAt: storedDateSchema,
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** The messages that the server has not acknowledged, in the order in which they were written. */
export const outboxAtom = createStoredAtom('member.chatOutbox', z.array(outgoingMessageSchema), []);

/** Not stored, so a message that a restart interrupted shows as failed. */
export const sendingIdsAtom = atom<string[]>([]);

export const startSendingAtom = atom(null, (get, set, message: OutgoingMessage) => {
  set(
    outboxAtom,
    uniqBy([...get(outboxAtom), message], ({id}) => id),
  );
  set(sendingIdsAtom, [...get(sendingIdsAtom), message.id]);
});

export const stopSendingAtom = atom(null, (get, set, messageId: string) => {
  set(
    sendingIdsAtom,
    get(sendingIdsAtom).filter((id) => id !== messageId),
  );
});

export const removeFromOutboxAtom = atom(null, (get, set, messageId: string) => {
  set(
    outboxAtom,
    get(outboxAtom).filter(({id}) => id !== messageId),
  );
});
