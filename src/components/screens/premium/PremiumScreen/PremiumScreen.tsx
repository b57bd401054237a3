import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/routes/routeParams';
import {usePremiumStatus} from '../hooks/usePremiumStatus';
import {PremiumMembership} from './components/PremiumMembership';
import {PremiumOffer} from './components/PremiumOffer';

export function PremiumScreen({navigation, route}: ScreenProps<'Premium'>): ReactElement {
  const reason = route.params?.reason;
  const {t} = useTranslation();
  const toast = useToast();
  const isFocused = useIsFocused();
  const status = usePremiumStatus();
  const hadPremium = useRef(status.hasPremium);

  const handleUnlocked = useEffectEvent(() => {
    hadPremium.current = true;
    toast.showSuccess(t('premium.unlocked'));
    if (reason) {
      navigation.goBack();
    }
  });

  // It waits for the profile, not for the purchase, because the caller reads the profile on return.
  useEffect(() => {
    if (status.hasPremium && isFocused && !hadPremium.current) {
      handleUnlocked();
    }
  }, [isFocused, status.hasPremium]);

  return status.hasPremium ? (
    <PremiumMembership status={status} />
  ) : (
    <PremiumOffer reason={reason} status={status} />
  );
}
