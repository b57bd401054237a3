import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Button} from '@/components/blocks/Button/Button';
import {Text} from '@/components/blocks/Text/Text';
import {LegalLinks} from '@/components/screens/legal/LegalLinks/LegalLinks';
import type {PremiumStatus} from '../../hooks/usePremiumStatus';
import {PlanCard} from './PlanCard';
import {PremiumLayout} from './PremiumLayout';

export function PremiumMembership({status}: {status: PremiumStatus}): ReactElement {
  const {t} = useTranslation();
  const isInGrace = status.state === 'grace';

  return (
    <PremiumLayout
      title={t('premium.membership.title')}
      message={t('premium.membership.message')}
      footer={
        <>
          <Button
            variant={isInGrace ? 'highlight' : 'secondary'}
            icon="open-in-new"
            label={t('premium.manage')}
            onPress={status.openStorePage}
            className="mb-3"
          />
          <LegalLinks notice={t('premium.renewal')} />
        </>
      }
    >
      {isInGrace ? (
        <Banner tone="warning" message={t('premium.grace', {date: status.endDate})} />
      ) : (
        <PlanCard label={t('premium.monthly')}>
          <Text variant="label" color="highlight">
            {t('profile.premium.active', {date: status.endDate})}
          </Text>
        </PlanCard>
      )}
    </PremiumLayout>
  );
}
