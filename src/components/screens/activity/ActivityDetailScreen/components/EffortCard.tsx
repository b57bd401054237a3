import type {Effort} from '@sillage/domain/sports/pace';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/blocks/Card/Card';
import {Figure} from '@/components/blocks/Figure/Figure';
import {useFormatter} from '@/hooks/useFormatter';
import {useIsCompact} from '../hooks/useIsCompact';

export function EffortCard({effort}: {effort: Effort}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const size = useIsCompact() ? 'medium' : 'large';

  return (
    <Card className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 py-3">
      <Figure
        size={size}
        label={t('activity.figures.distance')}
        {...formatter.getDistanceFigure(effort.distanceKm)}
      />
      <Figure
        size={size}
        label={t('activity.figures.duration')}
        {...formatter.getDurationFigure(effort.durationMin)}
      />
      <Figure
        size={size}
        label={t(
          effort.locomotion === 'wheels' ? 'activity.figures.speed' : 'activity.figures.pace',
        )}
        {...formatter.getPaceFigure(effort)}
      />
    </Card>
  );
}
