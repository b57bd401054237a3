import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import type {SectionProps} from '../SectionProps';

export function NotesSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const [groupId, visibility] = useWatch({control: form.control, name: ['groupId', 'visibility']});
  const audience = groupId === null ? 'public' : visibility;

  return (
    <View ref={ref}>
      <FormTextField
        control={form.control}
        name="notes"
        label={t('activityForm.notes.label')}
        placeholder={t('activityForm.notes.placeholder')}
        hint={t(`activityForm.notes.hints.${audience}`)}
        multiline
      />
    </View>
  );
}
