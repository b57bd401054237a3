import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Row} from '@/components/blocks/Row/Row';

const BENEFITS = [
  {name: 'activities', icon: 'infinity', color: 'walk'},
  {name: 'groups', icon: 'account-group', color: 'bike'},
] as const;

export function Benefits(): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      {BENEFITS.map(({name, icon, color}) => (
        <Row
          key={name}
          leading={<IconTile icon={icon} color={color} />}
          title={t(`premium.benefits.${name}.title`)}
          subtitle={t(`premium.benefits.${name}.description`)}
          className="py-2"
        />
      ))}
    </View>
  );
}
