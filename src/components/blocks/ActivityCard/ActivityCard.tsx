import type {Activity} from '@sillage/domain/activities/activity';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CapacityBadge} from '@/components/blocks/CapacityBadge/CapacityBadge';
import {Card} from '@/components/blocks/Card/Card';
import {Divider} from '@/components/blocks/Divider/Divider';
import {Figure} from '@/components/blocks/Figure/Figure';
import {Icon} from '@/components/blocks/Icon/Icon';
import {LevelIndicator} from '@/components/blocks/LevelIndicator/LevelIndicator';
import {SportIcon} from '@/components/blocks/SportIcon/SportIcon';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import {getSportAppearance} from '@/theme/sportAppearance';

interface ActivityCardProps {
  activity: Activity;
  onPress: () => void;
  distanceAwayKm?: number | null;
  /** For the group's own page, where the name is redundant. */
  isGroupNameHidden?: boolean;
  isFloating?: boolean;
  className?: string;
}

export function ActivityCard({
  activity,
  distanceAwayKm = null,
  isGroupNameHidden = false,
  ...cardProps
}: ActivityCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const overline = compact([
    formatter.formatSport(activity.sport),
    activity.type !== 'outing' && t(`common.activityTypes.${activity.type}`),
    formatter.formatDateTime(activity.startAt, activity.timeZone),
  ]).join(' · ');
  const location = compact([
    activity.areaLabel,
    distanceAwayKm !== null && formatter.formatDistanceAway(distanceAwayKm),
  ]).join(' · ');
  const isMembersOnly = activity.visibility === 'members';
  const audience = compact([
    isMembersOnly && t('common.membersOnly'),
    !isGroupNameHidden && activity.groupName,
  ]).join(' · ');

  return (
    <Card {...cardProps}>
      <View className="flex-row items-center gap-3">
        <SportIcon sport={activity.sport} />
        <View className="flex-1">
          <Text variant="label" color={getSportAppearance(activity.sport).color}>
            {overline}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {activity.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {location}
          </Text>
          {audience !== '' && (
            <View className="flex-row items-center gap-1">
              <Icon
                name={isMembersOnly ? 'lock-outline' : 'account-group'}
                size={15}
                color="muted"
              />
              <Text variant="label" color="muted" numberOfLines={1} className="shrink">
                {audience}
              </Text>
            </View>
          )}
        </View>
      </View>
      <View className="mt-2.5 flex-row flex-wrap gap-x-4">
        <Figure {...formatter.getDistanceFigure(activity.distanceKm)} />
        <Figure {...formatter.getDurationFigure(activity.durationMin)} />
        <Figure {...formatter.getPaceFigure(activity)} />
      </View>
      <Divider className="my-3" />
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <LevelIndicator level={activity.level} />
        <CapacityBadge activity={activity} />
      </View>
    </Card>
  );
}
