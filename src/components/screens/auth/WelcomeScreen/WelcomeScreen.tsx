import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/blocks/Button/Button';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Palette} from '@/components/blocks/Palette/Palette';
import {Text} from '@/components/blocks/Text/Text';
import {FocusedStatusBar} from '@/components/screens/common/FocusedStatusBar/FocusedStatusBar';
import {LegalLinks} from '@/components/screens/legal/LegalLinks/LegalLinks';
import type {ScreenProps} from '@/routes/routeParams';
import {LANDSCAPE_PALETTES} from '@/theme/landscapePalettes';

const PALETTE = LANDSCAPE_PALETTES.welcome;
const COMMITMENTS = ['free', 'noAds', 'noResale'] as const;
const COMPACT_MAX_HEIGHT = 700;

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_MAX_HEIGHT;

  return (
    <Palette scheme="dark">
      <FocusedStatusBar style="light" />
      <View className="flex-1" style={{backgroundColor: PALETTE.ground}}>
        <ScrollView bounces={false} contentContainerClassName="grow">
          <View
            className="max-h-[460px] grow-[5] justify-end"
            style={{backgroundColor: PALETTE.sky, minHeight: insets.top + (isCompact ? 222 : 330)}}
          >
            <Landscape
              palette={PALETTE}
              className={`absolute inset-x-0 -bottom-px ${isCompact ? 'h-full' : 'h-[320px]'}`}
            />
            <View className="absolute left-6" style={{top: insets.top + (isCompact ? 12 : 24)}}>
              <Logo />
            </View>
          </View>
          <View className="grow gap-3 px-6 pb-4 pt-2">
            <Text
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              maxFontSizeMultiplier={1.2}
            >
              {t('auth.welcome.titleStart')}
              {'\n'}
              <Text
                variant={isCompact ? 'title' : 'display'}
                color="highlight"
                maxFontSizeMultiplier={1.2}
              >
                {t('auth.welcome.titleEnd')}
              </Text>
            </Text>
            <Text className={`text-foreground/80 ${isCompact ? '' : 'text-[16px] leading-[24px]'}`}>
              {t('auth.welcome.pitch')}
            </Text>
            <View className="flex-row flex-wrap gap-x-4 gap-y-1">
              {COMMITMENTS.map((commitment) => (
                <View key={commitment} className="flex-row items-center gap-1">
                  <Icon name="check" size={17} color="highlight" />
                  <Text variant="label">{t(`auth.welcome.commitments.${commitment}`)}</Text>
                </View>
              ))}
            </View>
          </View>
        </ScrollView>
        <View className="gap-4 px-6" style={{paddingBottom: Math.max(insets.bottom, 8)}}>
          <Button
            variant="highlight"
            label={t('auth.welcome.signIn')}
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <LegalLinks notice={t('auth.welcome.consent')} />
        </View>
      </View>
    </Palette>
  );
}
