import {attemptAsync} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useDependencies} from './useDependencies';
import {useIsOnline} from './useIsOnline';
import {useLocale} from './useLocale';
import {useProfile} from './useProfile';

/** Stores the app's language in the profile, where pushes and e-mails read it. */
export function useLocaleSync(): void {
  const {profileService} = useDependencies();
  const profile = useProfile();
  const locale = useLocale();
  const isOnline = useIsOnline();

  // Not on a profile change: two devices in different languages would overwrite each other forever.
  const storeLocale = useEffectEvent(() => {
    if (profile.locale !== locale) {
      // After a failure, the next launch or reconnection tries again.
      void attemptAsync(() => profileService.updateProfile(profile.id, {locale}));
    }
  });

  useEffect(() => {
    if (isOnline) {
      storeLocale();
    }
  }, [isOnline, locale]);
}
