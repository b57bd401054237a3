import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {usePremiumStatus} from '@/components/screens/premium/hooks/usePremiumStatus';
import {COLORS} from '@/theme/colors';
import {LANDSCAPE_PALETTES} from '@/theme/landscapePalettes';

export function PremiumCard({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const {state, endDate} = usePremiumStatus();
  const {foreground, highlight, warning} = COLORS.dark;

  return (
    <Touchable
      onPress={() => onPress()}
      pressedScale={0.985}
      className="flex-row items-center gap-3 rounded-card p-4"
      style={{backgroundColor: LANDSCAPE_PALETTES.premium.sky}}
    >
      <View className="h-[46px] w-[46px] items-center justify-center rounded-input bg-highlight">
        <Icon name="star-four-points" size={24} color="onHighlight" />
      </View>
      <View className="flex-1">
        <Text variant="cardTitle" style={{color: foreground}}>
          {t('premium.name')}
        </Text>
        <Text variant="caption" style={{color: state === 'grace' ? warning : highlight}}>
          {t(`profile.premium.${state}`, {date: endDate})}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="highlight" />
    </Touchable>
  );
}
