import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import type {MyActivitiesSection} from '@/services/MyActivitiesService/MyActivitiesService';

export function SectionEmptyState({section}: {section: MyActivitiesSection}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openActivityForm = useOpenActivityForm();

  const action =
    section === 'organised'
      ? {
          label: t('shell.tabs.create'),
          onPress: () => openActivityForm(),
        }
      : {
          label: t('myActivities.findActivity'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
        };

  return (
    <EmptyState
      title={t(`myActivities.empty.${section}.title`)}
      message={t(`myActivities.empty.${section}.message`)}
      action={action}
    />
  );
}
