import {LEVELS, type Level} from '@sillage/domain/sports/level';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '@/components/blocks/Text/Text';

export function LevelIndicator({level}: {level: Level}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View aria-hidden className="flex-row items-end gap-0.5">
        {LEVELS.map((barLevel, index) => (
          <View
            key={barLevel}
            className={twMerge(
              'w-[3.5px] rounded-full',
              index <= LEVELS.indexOf(level) ? 'bg-foreground' : 'bg-muted/25',
            )}
            style={{height: 5 + index * 3}}
          />
        ))}
      </View>
      <Text variant="label">{t(`common.levels.${level}`)}</Text>
    </View>
  );
}
