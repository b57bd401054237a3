import {useFocusEffect} from '@react-navigation/native';
import type {Thread} from '@sillage/domain/chat/message';
import {getChatPath} from '@sillage/domain/links/paths';
import {useCallback} from 'react';
import {useDependencies} from '@/hooks/useDependencies';

/** While the thread is on screen, its messages show no banner. */
export function usePushSuppression(thread: Thread): void {
  const {push} = useDependencies();
  const path = getChatPath(thread);

  useFocusEffect(useCallback(() => push.suppressPushes(path), [path, push]));
}
