import type {ProfileInput} from '@sillage/domain/users/profileInput';
import {type ReactElement, type ReactNode, useRef} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Button} from '@/components/blocks/Button/Button';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import type {Action} from '@/hooks/useAction';
import {HomeField} from './components/HomeField';
import {LevelField} from './components/LevelField';
import {SportsField} from './components/SportsField';
import type {ProfileFormApi} from './hooks/useProfileForm';
import type {ProfileFormValues} from './profileFormValues';

interface ProfileFormProps {
  form: ProfileFormApi;
  saving: Action<ProfileInput>;
  /** For a screen without a navigation header. */
  header?: ReactNode;
}

export function ProfileForm({form, saving, header}: ProfileFormProps): ReactElement {
  const {t} = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const {control} = form;

  // An invalid text field scrolls into view when it takes the focus; these two cannot take it.
  function handleInvalid({level, sports}: FieldErrors<ProfileFormValues>): void {
    if (level ?? sports) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <FormScreen
      edges={header ? ['top'] : []}
      scrollRef={scrollRef}
      className="gap-5"
      footer={
        <Button
          label={t('common.save')}
          isBusy={saving.isPending}
          onPress={() => void form.handleSubmit(saving.run, handleInvalid)()}
        />
      }
    >
      {header}
      <FormTextField
        control={control}
        name="alias"
        label={t('profile.form.alias')}
        hint={t('profile.form.aliasHint')}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LevelField control={control} />
      <SportsField control={control} />
      <HomeField control={control} />
      <View className="gap-3 pt-1">
        <SectionTitle size="large" title={t('profile.contact.title')} />
        <Banner tone="success" icon="shield-lock-outline" message={t('profile.contact.audience')} />
      </View>
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.form.phone')}
        autoComplete="tel"
        inputMode="tel"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="contactEmail"
        label={t('profile.form.contactEmail')}
        hint={t('profile.form.contactEmailHint')}
        autoCapitalize="none"
        autoComplete="email"
        inputMode="email"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
