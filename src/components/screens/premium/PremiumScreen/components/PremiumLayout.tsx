import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {Palette} from '@/components/blocks/Palette/Palette';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Text} from '@/components/blocks/Text/Text';
import {FocusedStatusBar} from '@/components/screens/common/FocusedStatusBar/FocusedStatusBar';
import {BackButton} from '@/routes/BackButton';
import {LANDSCAPE_PALETTES} from '@/theme/landscapePalettes';
import {Benefits} from './Benefits';

const COMPACT_MAX_HEIGHT = 700;

interface PremiumLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function PremiumLayout({
  title,
  message,
  footer,
  children,
}: PremiumLayoutProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_MAX_HEIGHT;

  // The footer scrolls too, so that the price is always read before Subscribe.
  return (
    <Palette scheme="dark">
      <FocusedStatusBar style="light" />
      <Screen>
        <ScrollView bounces={false} contentContainerClassName="grow">
          {/* The added inset keeps the sun below the status bar's icons. */}
          <View style={{height: insets.top + (isCompact ? 120 : 248)}}>
            <Landscape palette={LANDSCAPE_PALETTES.premium} className="flex-1" />
          </View>
          <View className="grow gap-3 px-6 pb-5">
            <Badge tone="highlight" label={t('premium.name')} className="self-start" />
            <View className="gap-2 pt-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="muted">{message}</Text>
            </View>
            <Benefits />
            {children}
          </View>
          <View className="gap-1 px-6" style={{paddingBottom: Math.max(insets.bottom, 8)}}>
            {footer}
          </View>
        </ScrollView>
        <View className="absolute left-4" style={{top: insets.top + 8}}>
          <BackButton isClose isFloating />
        </View>
      </Screen>
    </Palette>
  );
}
