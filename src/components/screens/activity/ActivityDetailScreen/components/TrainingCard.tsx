import type {TrainingPlan} from '@sillage/domain/activities/trainingPlan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Card} from '@/components/blocks/Card/Card';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {Text} from '@/components/blocks/Text/Text';
import {TrainingChart} from '@/components/screens/activity/TrainingChart/TrainingChart';
import {useFormatter} from '@/hooks/useFormatter';

interface PhaseRowProps {
  title: string;
  value?: string;
  isEffort?: boolean;
}

function PhaseRow({title, value, isEffort = false}: PhaseRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <View
        className={twMerge('h-2.5 w-2.5 rounded-full', isEffort ? 'bg-primary' : 'bg-primary/35')}
      />
      <Text variant={isEffort ? 'bodyStrong' : 'body'} className="flex-1">
        {title}
      </Text>
      <Text variant="label" color="muted">
        {value}
      </Text>
    </View>
  );
}

export function TrainingCard({plan}: {plan: TrainingPlan}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatNumber} = useFormatter();

  return (
    <Card className="gap-3">
      <SectionTitle size="large" title={t('activity.training.title')} />
      <TrainingChart plan={plan} />
      <View className="gap-1.5">
        {plan.warmUpMin > 0 && (
          <PhaseRow title={t('activity.training.warmUp')} value={formatDuration(plan.warmUpMin)} />
        )}
        {plan.sets.map(({repeatCount, effort, effortUnit, recoverySec}, index) => (
          <PhaseRow
            key={index}
            isEffort
            title={`${repeatCount} × ${formatNumber(effort)}\u00A0${effortUnit}`}
            value={
              recoverySec > 0 ? t('activity.training.recovery', {seconds: recoverySec}) : undefined
            }
          />
        ))}
        {plan.coolDownMin > 0 && (
          <PhaseRow
            title={t('activity.training.coolDown')}
            value={formatDuration(plan.coolDownMin)}
          />
        )}
      </View>
    </Card>
  );
}
