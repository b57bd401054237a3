import type {Activity} from '@sillage/domain/activities/activity';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {CapacityBadge} from '@/components/blocks/CapacityBadge/CapacityBadge';
import {Card} from '@/components/blocks/Card/Card';
import {Text} from '@/components/blocks/Text/Text';
import {formatAttendance} from '@/utils/format/formatAttendance';

const MAX_SEGMENT_COUNT = 15;

function CapacityBar({count, maxCount}: {count: number; maxCount: number}): ReactElement {
  if (maxCount > MAX_SEGMENT_COUNT) {
    return (
      <View className="h-2 overflow-hidden rounded-full bg-field">
        <View
          className="h-2 min-w-2 rounded-full bg-primary"
          style={{width: `${(100 * count) / maxCount}%`}}
        />
      </View>
    );
  }
  return (
    <View className="flex-row gap-1">
      {range(maxCount).map((index) => (
        <View
          key={index}
          className={twMerge('h-2 flex-1 rounded-full', index < count ? 'bg-primary' : 'bg-field')}
        />
      ))}
    </View>
  );
}

export function CapacityCard({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">{formatAttendance(t, activity)}</Text>
        <CapacityBadge activity={activity} />
      </View>
      {activity.maxParticipants !== null && (
        <CapacityBar count={activity.acceptedCount} maxCount={activity.maxParticipants} />
      )}
    </Card>
  );
}
