import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {userIdAtom} from '@/state/sessionAtoms';

/** For signed-in screens. The value is fixed at mount, so it holds while sign-out unmounts them. */
export function useUserId(): string {
  const [userId] = useState(useAtomValue(userIdAtom));
  if (userId === null) {
    throw new Error('useUserId requires a signed-in member');
  }
  return userId;
}
