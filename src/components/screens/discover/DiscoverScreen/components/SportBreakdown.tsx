import type {SportCount} from '@sillage/domain/discover/activityCounts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useColors} from '@/hooks/useColors';
import {useFormatter} from '@/hooks/useFormatter';
import {getSportAppearance} from '@/theme/sportAppearance';

interface SportBreakdownProps {
  sportCounts: SportCount[];
  selectedSport: string | null;
  /** Receives null when the selected sport is pressed again. */
  onSelect: (sport: string | null) => void;
}

export function SportBreakdown({
  sportCounts,
  selectedSport,
  onSelect,
}: SportBreakdownProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const segments = sportCounts.map(({sport, count}) => ({
    sport,
    count,
    name: sport === null ? t('discover.france.otherSports') : formatter.formatSport(sport),
    ...getSportAppearance(sport ?? ''),
  }));

  return (
    <>
      <View className="mt-3 h-2 flex-row gap-0.5">
        {segments.map(({name, count, color}) => (
          <View
            key={name}
            className="min-w-1 rounded-full"
            style={{flex: count, backgroundColor: colors[color]}}
          />
        ))}
      </View>
      <View className="-mx-4">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {segments.map(({sport, name, count, icon, color}) => (
            <Touchable
              key={name}
              aria-label={t('discover.france.sportCount', {name, total: count})}
              disabled={sport === null}
              onPress={() => onSelect(sport === selectedSport ? null : sport)}
              className="min-h-11 min-w-11 flex-row items-center gap-1"
            >
              <Icon name={icon} color={color} size={17} />
              <Text variant="label" className="font-bold">
                {formatter.formatNumber(count)}
              </Text>
              {sport !== null && sport === selectedSport && (
                <Text variant="caption" color="muted">
                  {name}
                </Text>
              )}
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </>
  );
}
