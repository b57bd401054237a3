import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '@/components/blocks/Text/Text';
import {FocusedStatusBar} from '@/components/screens/common/FocusedStatusBar/FocusedStatusBar';
import {BackButton} from '@/routes/BackButton';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

export const TOP_BAR_HEIGHT = 60;

interface GroupTopBarProps {
  title: string;
  /** The bar then gets a background and the title. */
  isCoverHidden: boolean;
  children: ReactNode;
}

export function GroupTopBar({title, isCoverHidden, children}: GroupTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCoverHidden ? 1 : 0, {duration: 150}),
  }));

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{paddingTop: insets.top}}>
      {/* A cover's sky is light in both colour schemes. */}
      {!isCoverHidden && <FocusedStatusBar style="dark" />}
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 border-b border-border bg-canvas" />
      </Animated.View>
      <View className="flex-row items-center gap-2 px-4" style={{height: TOP_BAR_HEIGHT}}>
        <BackButton isFloating />
        <View className="flex-1 pl-1">
          {isCoverHidden && (
            <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
