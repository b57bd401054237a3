import type {Activity} from '@sillage/domain/activities/activity';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import type {ColorToken} from '@/theme/colors';

interface DateBlockProps {
  activity: Pick<Activity, 'startAt' | 'timeZone'>;
  color: ColorToken;
}

export function DateBlock({activity, color}: DateBlockProps): ReactElement {
  const formatter = useFormatter();

  function formatPart(pattern: string): string {
    return formatter
      .formatDatePattern(activity.startAt, pattern, activity.timeZone)
      .replace('.', '');
  }

  return (
    <View className="min-w-11 items-center">
      <Text variant="badge" color={color} className="uppercase">
        {formatPart('EEE')}
      </Text>
      <Text variant="heading">{formatPart('d')}</Text>
      <Text variant="badge" color="muted" className="font-semibold">
        {formatPart('MMM')}
      </Text>
    </View>
  );
}
