import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotFoundState} from '@/components/blocks/NotFoundState/NotFoundState';

export function GroupNotFound(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <NotFoundState
      title={t('groups.notFound.title')}
      message={t('groups.notFound.message')}
      action={{
        label: t('groups.notFound.action'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Groups'}, {pop: true}),
      }}
    />
  );
}
