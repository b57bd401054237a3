import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {useIsOnline} from './useIsOnline';

/** While online, calls `effect` at mount, on reconnection and on each return to the foreground. */
export function useOnlineForegroundEffect(effect: () => void): void {
  const isOnline = useIsOnline();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    runEffect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, [isOnline]);
}
