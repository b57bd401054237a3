import {isPremium} from '@sillage/domain/premium/subscription';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {useDependencies} from './useDependencies';
import {useIsOnline} from './useIsOnline';
import {useProfile} from './useProfile';

/**
 * Completes a purchase that was pending, or whose verification failed. It runs at launch, on
 * reconnection and on each return to the foreground, while the member is not Premium.
 */
export function useEntitlementSync(): void {
  const {clock, premiumService} = useDependencies();
  const profile = useProfile();
  const isOnline = useIsOnline();

  const syncEntitlement = useEffectEvent(() => {
    if (!isPremium(profile, clock.getNow())) {
      void premiumService.syncEntitlement(profile.id);
    }
  });

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    syncEntitlement();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        syncEntitlement();
      }
    });
    return () => subscription.remove();
  }, [isOnline]);
}
