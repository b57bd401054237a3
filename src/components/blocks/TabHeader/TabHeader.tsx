import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

/** A longer title, such as a region's name, is set smaller so that it fits one line. */
const MAX_LARGE_TITLE_LENGTH = 18;

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  onTitlePress?: () => void;
  trailing?: ReactNode;
}

export function TabHeader({title, overline, onTitlePress, trailing}: TabHeaderProps): ReactElement {
  const content = (
    <>
      {overline !== undefined && (
        <Text variant="label" color="muted">
          {overline}
        </Text>
      )}
      <View className="flex-row items-center gap-1">
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={1}
          className="shrink"
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={24} />}
      </View>
    </>
  );

  return (
    <View className="min-h-[64px] flex-row items-center gap-2 px-4 pb-1 pt-2">
      {onTitlePress ? (
        <Touchable
          aria-label={title}
          onPress={() => onTitlePress()}
          pressedScale={1}
          className="min-h-11 flex-1 justify-center"
        >
          {content}
        </Touchable>
      ) : (
        <View className="flex-1">{content}</View>
      )}
      {trailing}
    </View>
  );
}
