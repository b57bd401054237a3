import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';
import {Screen} from '@/components/blocks/Screen/Screen';
import {usePremiumStatus} from '@/components/screens/premium/hooks/usePremiumStatus';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useHeader} from '@/hooks/useHeader';
import {useSignOut} from '@/hooks/useSignOut';
import type {ScreenProps} from '@/routes/routeParams';
import {LanguageField} from '../components/LanguageField';
import {SettingsSection} from '../components/SettingsSection';
import {SupportRow} from '../components/SupportRow';
import {AppearanceField} from './components/AppearanceField';
import {ExportRow} from './components/ExportRow';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const {openStorePage} = usePremiumStatus();
  const signOut = useSignOut();
  useHeader({title: t('settings.title')});

  async function handleSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
    });
    if (isConfirmed) {
      signOut.run();
    }
  }

  return (
    <Screen edges={['bottom']}>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6 pt-2">
        <SettingsSection title={t('settings.sections.account')}>
          <Row
            icon="account-outline"
            title={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Row
            icon="bell-outline"
            title={t('settings.notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <Row
            icon="star-four-points-outline"
            title={t('premium.manage')}
            trailing={<Icon name="open-in-new" size={18} color="muted" />}
            hasChevron={false}
            onPress={openStorePage}
          />
        </SettingsSection>
        <LanguageField />
        <AppearanceField />
        <SettingsSection title={t('settings.sections.privacy')}>
          <Row
            icon="account-cancel-outline"
            title={t('settings.blocked.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <Row
            icon="shield-lock-outline"
            title={t('legal.titles.DataStatement')}
            onPress={() => navigation.navigate('DataStatement')}
          />
          <ExportRow />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.about')}>
          <SupportRow />
          <Row
            icon="file-document-outline"
            title={t('legal.titles.Terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Row
            icon="map-outline"
            title={t('legal.titles.Credits')}
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsSection>
        <View className="gap-3">
          <Button
            variant="secondary"
            icon="logout"
            label={t('settings.signOut.label')}
            isBusy={signOut.isPending}
            onPress={() => void handleSignOut()}
          />
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
