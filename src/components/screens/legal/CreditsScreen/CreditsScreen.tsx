import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Text} from '@/components/blocks/Text/Text';
import {useHeader} from '@/hooks/useHeader';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {DATA_SOURCES} from './dataSources';

export function CreditsScreen(): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  useHeader({title: t('legal.titles.Credits')});

  return (
    <Screen edges={['bottom']}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-6 pt-2">
        <Text color="muted">{t('legal.credits.introduction')}</Text>
        <RowGroup>
          {DATA_SOURCES.map(({content, name, licence, url}) => (
            <Row
              key={content}
              title={name}
              subtitle={`${t(`legal.credits.contents.${content}`)}\n${licence ?? t('legal.credits.publicDomain')}`}
              trailing={<Icon name="open-in-new" size={18} color="muted" />}
              hasChevron={false}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
