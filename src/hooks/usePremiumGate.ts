import {useIsFocused, useNavigation} from '@react-navigation/native';
import {isPremium} from '@sillage/domain/premium/subscription';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {PremiumReason} from '@/routes/routeParams';
import {useDependencies} from './useDependencies';
import {useProfile} from './useProfile';

/** Opens Premium. Back on the caller's screen, calls `onUnlocked` once if the member subscribed. */
export function usePremiumGate(onUnlocked: () => void): (reason: PremiumReason) => void {
  const {clock} = useDependencies();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useProfile();
  const isAwaitingReturn = useRef(false);

  const handleReturn = useEffectEvent(() => {
    isAwaitingReturn.current = false;
    if (isPremium(profile, clock.getNow())) {
      onUnlocked();
    }
  });

  useEffect(() => {
    if (isFocused && isAwaitingReturn.current) {
      handleReturn();
    }
  }, [isFocused]);

  return (reason) => {
    isAwaitingReturn.current = true;
    navigation.navigate('Premium', {reason});
  };
}
