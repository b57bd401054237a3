import {NOTIFICATION_CATEGORIES} from '@sillage/domain/notifications/notification';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Text} from '@/components/blocks/Text/Text';
import {useHeader} from '@/hooks/useHeader';
import {SettingsSection} from '../components/SettingsSection';
import {CategoryRow} from './components/CategoryRow';
import {PermissionCard} from './components/PermissionCard';

export function NotificationSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  useHeader({title: t('settings.notifications.title')});

  return (
    <Screen edges={['bottom']}>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6 pt-2">
        <PermissionCard />
        <SettingsSection title={t('settings.notifications.categoriesTitle')}>
          {NOTIFICATION_CATEGORIES.map((category) => (
            <CategoryRow key={category} category={category} />
          ))}
        </SettingsSection>
        <Text variant="caption" color="muted" className="-mt-2">
          {t('settings.notifications.footnote')}
        </Text>
      </ScrollView>
    </Screen>
  );
}
