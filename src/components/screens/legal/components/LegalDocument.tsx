import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Screen} from '@/components/blocks/Screen/Screen';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {Text} from '@/components/blocks/Text/Text';
import {SupportRow} from '@/components/screens/settings/components/SupportRow';

interface LegalDocumentProps {
  heading: string;
  introduction: string;
  /** Each line of `body` is a paragraph. */
  sections: {icon: IconName; title: string; body: string}[];
}

export function LegalDocument({heading, introduction, sections}: LegalDocumentProps): ReactElement {
  return (
    <Screen edges={['bottom']}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-2">
        <View className="gap-1 pb-1">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text color="muted">{introduction}</Text>
        </View>
        {sections.map(({icon, title, body}) => (
          <Card key={title} className="gap-3">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} color="success" size={36} />
              <SectionTitle size="large" title={title} className="flex-1" />
            </View>
            {body.split('\n').map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <RowGroup>
          <SupportRow />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
