import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotFoundState} from '@/components/blocks/NotFoundState/NotFoundState';

export function ActivityNotFound(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <NotFoundState
      title={t('activity.notFound.title')}
      message={t('activity.notFound.message')}
      action={{
        label: t('activity.actions.discover'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true}),
      }}
    />
  );
}
