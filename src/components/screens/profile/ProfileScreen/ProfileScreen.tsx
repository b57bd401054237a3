import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Screen} from '@/components/blocks/Screen/Screen';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {LanguageField} from '@/components/screens/settings/components/LanguageField';
import {useProfile} from '@/hooks/useProfile';
import {formatPhone} from '@/utils/format/formatPhone';
import {IdentityCard} from './components/IdentityCard';
import {PremiumCard} from './components/PremiumCard';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const contacts = [profile.phone && formatPhone(profile.phone), profile.contactEmail];

  function openEditor(): void {
    navigation.navigate('EditProfile');
  }

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('shell.tabs.Profile')} />
      <ScrollView ref={scrollRef} contentContainerClassName="gap-3 px-4 pb-6 pt-1">
        <IdentityCard profile={profile} onEdit={openEditor} />
        <PremiumCard onPress={() => navigation.navigate('Premium')} />
        <RowGroup>
          <Row
            icon="card-account-phone-outline"
            title={t('profile.contact.title')}
            subtitle={contacts.filter(Boolean).join(' · ') || t('profile.contact.add')}
            onPress={openEditor}
          />
          <Row
            icon="cog-outline"
            title={t('settings.title')}
            subtitle={t('settings.summary')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
        <LanguageField />
      </ScrollView>
    </Screen>
  );
}
