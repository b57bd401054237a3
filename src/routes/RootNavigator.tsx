import {useIsRestoring} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {userIdAtom} from '@/state/sessionAtoms';
import {MemberGate} from './MemberGate';
import {SignInNavigator} from './SignInNavigator';

export function RootNavigator(): ReactElement | null {
  const userId = useAtomValue(userIdAtom);
  const isRestoringCache = useIsRestoring();

  if (isRestoringCache) {
    return null;
  }
  return userId === null ? <SignInNavigator /> : <MemberGate key={userId} />;
}
