import {tokenize} from 'linkifyjs';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Text as NativeText} from 'react-native';
import {Text, type TextProps} from '@/components/blocks/Text/Text';
import {useToast} from '@/hooks/useToast';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Shows a member's text as typed. Only its http and https addresses become links. */
export function LinkedText({children, ...props}: TextProps & {children: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const tokens = useMemo(() => tokenize(children), [children]);

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => toast.showError(t('common.linkFailed')));
  }

  return (
    <Text {...props}>
      {tokens.map((token, index) => {
        const url = token.toHref('https');
        return token.isLink && WEB_URL_PATTERN.test(url) ? (
          <NativeText key={index} role="link" onPress={() => openUrl(url)} className="underline">
            {token.toString()}
          </NativeText>
        ) : (
          token.toString()
        );
      })}
    </Text>
  );
}
