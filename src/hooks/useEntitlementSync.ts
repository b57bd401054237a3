import {isPremium} from '@sillage/domain/premium/subscription';
import {useDependencies} from './useDependencies';
import {useOnlineForegroundEffect} from './useOnlineForegroundEffect';
import {useProfile} from './useProfile';

/** Completes a purchase that was pending, or whose verification failed. */
export function useEntitlementSync(): void {
  const {clock, premiumService} = useDependencies();
  const profile = useProfile();

  useOnlineForegroundEffect(() => {
    if (!isPremium(profile, clock.getNow())) {
      void premiumService.syncEntitlement(profile.id);
    }
  });
}
