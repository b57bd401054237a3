import type {Subscription} from '@sillage/domain/premium/subscription';
import {Platform} from 'react-native';

const SUBSCRIPTIONS_URLS: Record<Subscription['store'], string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** `store` defaults to this device's. */
export function getSubscriptionsUrl(store?: Subscription['store']): string {
  return SUBSCRIPTIONS_URLS[store ?? (Platform.OS === 'ios' ? 'apple' : 'google')];
}
