import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {Text} from '@/components/blocks/Text/Text';
import {useColors} from '@/hooks/useColors';

export function Logo(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View className="flex-row items-center gap-2">
      <Svg aria-hidden width={36} height={30} viewBox="0 0 36 30">
        <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path d="m3 11 4 4-4 4" strokeWidth={3.5} opacity={0.35} />
          <Path d="m10 8 7 7-7 7" strokeWidth={4} opacity={0.65} />
          <Path d="m20 4 11 11-11 11" strokeWidth={4.5} />
        </G>
      </Svg>
      <Text variant="heading" className="text-[24px] leading-[32px]">
        {t('common.appName')}
      </Text>
    </View>
  );
}
