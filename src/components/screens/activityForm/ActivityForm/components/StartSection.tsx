import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import type {SectionProps} from '../SectionProps';
import {MeetingPointRow} from './MeetingPointRow';
import {StartRow} from './StartRow';

export function StartSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const hasMeetingPoint = useWatch({control: form.control, name: 'meetLat'}) !== null;

  return (
    <View ref={ref} className="gap-4">
      <RowGroup>
        <StartRow form={form} />
        <MeetingPointRow form={form} />
      </RowGroup>
      {hasMeetingPoint && (
        <FormTextField
          control={form.control}
          name="meetLabel"
          label={t('activityForm.meetingPoint.name')}
          hint={t('activityForm.meetingPoint.nameHint')}
          enterKeyHint="done"
        />
      )}
    </View>
  );
}
