import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import {getCurrentStatus} from '@sillage/domain/activities/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useDirections} from '@/hooks/useDirections';

interface MeetingPointBarProps {
  activity: Activity;
  details: ActivityDetails | null;
  now: Date;
}

export function MeetingPointBar({
  activity,
  details,
  now,
}: MeetingPointBarProps): ReactElement | null {
  const {t} = useTranslation();
  const openDirections = useDirections();
  const status = getCurrentStatus(activity, now);

  if (status === 'cancelled') {
    return <Banner tone="danger" message={t('errors.activity_cancelled')} className="mx-4 mb-2" />;
  }
  if (status === 'past' || !details) {
    return null;
  }
  return (
    <Card className="mx-4 mb-2 mt-1 flex-row items-center gap-3 px-3.5 py-2.5">
      <Icon name="map-marker-outline" color="muted" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {details.meetLabel}
        </Text>
        <Text variant="caption" color="muted">
          {t('chat.meetingPoint.title')}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        icon="navigation-variant"
        label={t('chat.meetingPoint.go')}
        onPress={() => openDirections(details)}
      />
    </Card>
  );
}
