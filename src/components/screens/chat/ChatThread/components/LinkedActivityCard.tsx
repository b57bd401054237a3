import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {SportIcon} from '@/components/blocks/SportIcon/SportIcon';
import {Text} from '@/components/blocks/Text/Text';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useOpenActivity} from '@/hooks/useOpenActivity';

const ICON_SIZE = 40;

/** Until the activity loads, or if it cannot, the card still opens the screen that says why. */
export function LinkedActivityCard({activityId}: {activityId: string}): ReactElement {
  const {t} = useTranslation();
  const {activityService} = useDependencies();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const openActivity = useOpenActivity();
  const {data: activity} = useQuery({
    queryKey: ['linkedActivity', activityId],
    queryFn: () => activityService.fetchActivity(activityId),
  });

  function handlePress(): void {
    if (activity) {
      openActivity(activity);
    } else {
      navigation.navigate('ActivityDetail', {activityId});
    }
  }

  function getSubtitle(): string {
    if (!activity) {
      return activity === null ? t('errors.not_found') : t('chat.link.open');
    }
    return activity.status === 'cancelled'
      ? t('common.capacity.cancelled')
      : `${formatter.formatDateTime(activity.startAt, activity.timeZone)} · ${activity.areaLabel}`;
  }

  return (
    <Card onPress={handlePress} className="flex-row items-center gap-2.5 self-stretch p-3 pr-2">
      {activity ? (
        <SportIcon sport={activity.sport} size={ICON_SIZE} />
      ) : (
        <IconTile icon="link-variant" color="other" size={ICON_SIZE} />
      )}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {activity?.title ?? t('chat.link.title')}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {getSubtitle()}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </Card>
  );
}
