import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {LevelIndicator} from '@/components/blocks/LevelIndicator/LevelIndicator';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import {getSportAppearance} from '@/theme/sportAppearance';
import type {ActivityView} from '../ActivityView';

const LONG_TITLE_LENGTH = 48;

function ViewerBadge({view: {participation, actions}}: {view: ActivityView}): ReactElement | null {
  const {t} = useTranslation();
  if (isOrganiser(participation)) {
    return <Badge tone="highlight" label={t('activity.badges.organiser')} />;
  }
  if (actions.canWithdraw) {
    return <Badge tone="warning" icon="clock-outline" label={t('activity.badges.pending')} />;
  }
  return actions.canPrepare ? (
    <Badge tone="highlight" icon="check" label={t('activity.badges.accepted')} />
  ) : null;
}

export function ActivityHeading({view}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {sport, type, level, title} = view.activity;

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full flex-row flex-wrap gap-2">
          <Badge {...getSportAppearance(sport)} label={formatter.formatSport(sport)} />
          <Badge label={t(`common.activityTypes.${type}`)} />
          <ViewerBadge view={view} />
        </View>
        <LevelIndicator level={level} />
      </View>
      <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
        {title}
      </Text>
    </View>
  );
}
