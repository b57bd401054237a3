import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkedText} from '@/components/blocks/LinkedText/LinkedText';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

const SHORT_TEXT_MAX_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

export function GroupDescription({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > SHORT_TEXT_MAX_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <LinkedText numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </LinkedText>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2 min-h-11 justify-center self-start"
        >
          <Text variant="bodyStrong" color="primary">
            {t(isExpanded ? 'groups.page.readLess' : 'groups.page.readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
