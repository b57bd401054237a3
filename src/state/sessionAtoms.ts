import {atom} from 'jotai';
import {z} from 'zod';
import {createStoredAtom, eraseMemberValuesAtom} from './storedValues';

// Firebase Auth reports its user only after a network round trip. This copy lets the app open
// from the offline cache at once; Auth then corrects it.
const storedUserIdAtom = createStoredAtom('device.userId', z.string().nullable(), null);

export const userIdAtom = atom(
  (get) => get(storedUserIdAtom),
  (get, set, userId: string | null) => {
    if (userId !== get(storedUserIdAtom)) {
      set(eraseMemberValuesAtom);
      set(storedUserIdAtom, userId);
    }
  },
);

export const failedListenerCountAtom = atom(0);
