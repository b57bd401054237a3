import {useMemo, type ReactElement} from 'react';
import {Text as NativeText} from 'react-native';
import {Text, type TextProps} from '@/components/blocks/Text/Text';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {splitLinks} from './splitLinks';

interface LinkedTextProps extends TextProps {
  children: string;
  /** A link takes the touch from a pressable ancestor; without this, a long press opens it. */
  onLinkLongPress?: () => void;
}

/** Shows a member's text as typed. Only its http and https addresses become links. */
export function LinkedText({children, onLinkLongPress, ...props}: LinkedTextProps): ReactElement {
  const openUrl = useOpenUrl();
  const segments = useMemo(() => splitLinks(children), [children]);

  return (
    <Text {...props}>
      {segments.map(({text, url}, index) =>
        url === null ? (
          text
        ) : (
          <NativeText
            key={index}
            role="link"
            onPress={() => openUrl(url)}
            onLongPress={onLinkLongPress}
            className="underline"
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}
