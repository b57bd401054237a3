import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';

/** Calls `onBlur` when the surrounding screen loses focus. Outside a screen, it does nothing. */
export function useBlurHandler(isEnabled: boolean, onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);

  useEffect(
    () => (isEnabled ? navigation?.addListener('blur', () => handleBlur()) : undefined),
    [isEnabled, navigation],
  );
}
