import type {ErrorReason} from '@sillage/domain/callables/refusal';
import {LIMITS} from '@sillage/domain/limits';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Button} from '@/components/blocks/Button/Button';
import {Figure} from '@/components/blocks/Figure/Figure';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';
import {LegalLinks} from '@/components/screens/legal/LegalLinks/LegalLinks';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import type {PremiumReason} from '@/routes/routeParams';
import type {PurchaseOutcome} from '@/services/PremiumService/PremiumService';
import type {Tone} from '@/theme/tones';
import {getErrorReason} from '@/utils/errors/readError';
import type {PremiumStatus} from '../../hooks/usePremiumStatus';
import {PlanCard} from './PlanCard';
import {PremiumLayout} from './PremiumLayout';

type Outcome = PurchaseOutcome | 'nothingToRestore';

const OUTCOME_TONES: Record<Outcome, Tone> = {
  verified: 'success',
  unverified: 'warning',
  pending: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
};

interface PremiumOfferProps {
  reason: PremiumReason | undefined;
  status: PremiumStatus;
}

export function PremiumOffer({reason, status}: PremiumOfferProps): ReactElement {
  const {t} = useTranslation();
  const {premiumService} = useDependencies();
  const [result, setResult] = useState<{outcome?: Outcome; errorReason?: ErrorReason}>({});
  const priceQuery = useQuery({
    queryKey: ['premiumPrice'],
    queryFn: () => premiumService.fetchPrice(),
    networkMode: 'always',
  });
  const callbacks = {
    onSuccess: (outcome: Outcome) => setResult({outcome}),
    onError: (error: Error) => setResult({errorReason: getErrorReason(error)}),
  };
  const purchase = useAction({perform: () => premiumService.purchasePremium(), ...callbacks});
  const restore = useAction({perform: () => premiumService.restorePurchase(), ...callbacks});

  const price = priceQuery.data;
  const isPriceLoading = priceQuery.isPending;
  const {outcome, errorReason} = purchase.isPending || restore.isPending ? {} : result;
  const isPaid = outcome === 'verified' || outcome === 'unverified';

  return (
    <PremiumLayout
      title={t('premium.offer.title')}
      message={t(`premium.offer.reasons.${reason ?? 'none'}`, LIMITS)}
      footer={
        <>
          {outcome && (
            <Banner
              isAnnounced
              tone={OUTCOME_TONES[outcome]}
              message={t(`premium.outcomes.${outcome}`)}
              className="mb-2"
            />
          )}
          {errorReason && (
            <Banner tone="danger" message={t(`errors.${errorReason}`)} className="mb-2" />
          )}
          <Button
            variant="highlight"
            label={t('premium.offer.subscribe')}
            isBusy={purchase.isPending}
            isDisabled={isPriceLoading || restore.isPending || isPaid}
            onPress={purchase.run}
          />
          <Button
            variant="text"
            size="medium"
            label={t('premium.offer.restore')}
            isBusy={restore.isPending}
            isDisabled={purchase.isPending}
            onPress={restore.run}
          />
          <LegalLinks notice={t('premium.renewal')} />
        </>
      }
    >
      <PlanCard label={t('premium.monthly')}>
        {isPriceLoading && (
          <SkeletonGroup>
            <Skeleton className="h-5 w-24" />
          </SkeletonGroup>
        )}
        {price !== undefined && <Figure value={price} unit={t('premium.offer.perMonth')} />}
        {price === undefined && priceQuery.isError && (
          <Button
            variant="danger"
            size="small"
            icon="refresh"
            label={t('premium.offer.storeUnreachable')}
            aria-label={`${t('premium.offer.storeUnreachable')}, ${t('common.retry')}`}
            onPress={() => void priceQuery.refetch()}
            className="-my-3"
          />
        )}
      </PlanCard>
      {status.state === 'expired' && !outcome && !errorReason && (
        <Banner icon="calendar-remove" message={t('premium.expired', {date: status.endDate})} />
      )}
    </PremiumLayout>
  );
}
