import type {ReactElement} from 'react';
import {Platform, useWindowDimensions, View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';

// A native header does not constrain a custom title, so its buttons' width is reserved here.
const HEADER_BUTTONS_WIDTH = 136;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
}

export function HeaderTitle({title, subtitle}: HeaderTitleProps): ReactElement {
  const {width} = useWindowDimensions();
  return (
    <View
      className={Platform.OS === 'ios' ? 'items-center' : undefined}
      style={{maxWidth: width - HEADER_BUTTONS_WIDTH}}
    >
      <Text role="heading" variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
