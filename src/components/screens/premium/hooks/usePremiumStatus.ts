import {isPremium, type Subscription} from '@sillage/domain/premium/subscription';
import {getSubscriptionsUrl} from '@/adapters/billing/getSubscriptionsUrl';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useLiveQuery} from '@/hooks/useLiveQuery';
import {useNow} from '@/hooks/useNow';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {useProfile} from '@/hooks/useProfile';

export interface PremiumStatus {
  state: 'free' | Subscription['state'];
  hasPremium: boolean;
  /** The end of the entitlement, in words; empty for a member who never subscribed. */
  endDate: string;
  /** Opens the subscriptions page of the store that bills the member. */
  openStorePage: () => void;
}

/** `premiumUntil` decides. The subscription only adds the grace state and the store. */
export function usePremiumStatus(): PremiumStatus {
  const {premiumService} = useDependencies();
  const {formatDatePattern} = useFormatter();
  const openUrl = useOpenUrl();
  const profile = useProfile();
  const hasPremium = isPremium(profile, useNow());
  const {data: subscription} = useLiveQuery<Subscription | null>({
    queryKey: ['subscription'],
    subscribe: (observer) => premiumService.watchSubscription(profile.id, observer),
  });

  function getState(): PremiumStatus['state'] {
    if (hasPremium) {
      return subscription?.state === 'grace' ? 'grace' : 'active';
    }
    return profile.premiumUntil ? 'expired' : 'free';
  }

  return {
    state: getState(),
    hasPremium,
    endDate: profile.premiumUntil ? formatDatePattern(profile.premiumUntil, 'PPP') : '',
    openStorePage: () => openUrl(getSubscriptionsUrl(subscription?.store)),
  };
}
