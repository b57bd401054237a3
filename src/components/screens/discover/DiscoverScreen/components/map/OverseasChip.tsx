import {type ActivityCounts, countInRegions} from '@sillage/domain/discover/activityCounts';
import {OVERSEAS_REGIONS} from '@sillage/domain/geo/regions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {useFormatter} from '@/hooks/useFormatter';

interface OverseasChipProps {
  counts: ActivityCounts | undefined;
  onPress: () => void;
}

/** The overseas regions are far outside the frame of the mainland. */
export function OverseasChip({counts, onPress}: OverseasChipProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const name = t('discover.regions.overseas');
  const total = counts && formatter.formatNumber(countInRegions(counts, OVERSEAS_REGIONS));

  return (
    <View className="-mt-1.5 self-start">
      <Chip label={total ? `${name} · ${total}` : name} onPress={onPress} />
    </View>
  );
}
