import {getCurrentStatus} from '@sillage/domain/activities/schedule';
import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import {compact} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useFormatter} from '@/hooks/useFormatter';
import {useOpenActivity} from '@/hooks/useOpenActivity';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import type {MyActivity} from '@/services/MyActivitiesService/MyActivitiesService';
import {getSportAppearance} from '@/theme/sportAppearance';
import {formatAttendance} from '@/utils/format/formatAttendance';
import {DateBlock} from './DateBlock';
import {MyActivityBadges} from './MyActivityBadges';

export const MyActivityCard = memo(function MyActivityCard({
  activity,
  participation,
  now,
}: MyActivity & {now: Date}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openActivity = useOpenActivity();
  const openActivityForm = useOpenActivityForm();

  const {icon, color} = getSportAppearance(activity.sport);
  const status = getCurrentStatus(activity, now);

  const attendance = {
    open: formatAttendance(t, activity),
    full: t('common.capacity.full'),
    past: t('myActivities.went', {count: activity.acceptedCount}),
    cancelled: null,
  }[status];
  const summary = compact([
    formatter.formatZonedTime(activity.startAt, activity.timeZone),
    formatter.formatDistance(activity.distanceKm),
    attendance,
  ]).join(' · ');
  const canProposeAgain =
    isOrganiser(participation) && (status === 'past' || status === 'cancelled');

  return (
    <Card className="mb-3 p-0">
      <Touchable
        onPress={() => openActivity(activity)}
        pressedScale={0.985}
        className="flex-row items-center gap-3 py-4 pl-3 pr-4"
      >
        <DateBlock activity={activity} color={color} />
        <View className="flex-1 gap-1">
          <Text variant="cardTitle" numberOfLines={2}>
            {activity.title}
          </Text>
          <View className="flex-row gap-1">
            <Icon name={icon} color={color} size={17} />
            <Text variant="caption" color="muted" className="flex-1">
              {summary}
            </Text>
          </View>
          <MyActivityBadges activity={activity} participation={participation} now={now} />
        </View>
      </Touchable>
      {canProposeAgain && (
        <Button
          size="small"
          variant="secondary"
          icon="repeat"
          label={t('myActivities.proposeAgain')}
          onPress={() => openActivityForm({templateActivityId: activity.id})}
          className="-mt-4 mb-2 ml-[68px] self-start"
        />
      )}
    </Card>
  );
});
