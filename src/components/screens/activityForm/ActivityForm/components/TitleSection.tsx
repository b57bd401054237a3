import {ACTIVITY_TYPES} from '@sillage/domain/activities/activity';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import type {SectionProps} from '../SectionProps';

export function TitleSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {field: type} = useController({control: form.control, name: 'type'});

  return (
    <View ref={ref} className="gap-4">
      <SegmentedControl
        label={t('activityForm.type')}
        options={ACTIVITY_TYPES.map((value) => ({
          value,
          label: t(`common.activityTypes.${value}`),
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('activityForm.title.label')}
        placeholder={t(`activityForm.title.placeholders.${type.value}`)}
        enterKeyHint="done"
      />
      {type.value === 'race' && (
        <>
          <FormTextField
            control={form.control}
            name="raceName"
            label={t('activityForm.race.name')}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <FormTextField
            control={form.control}
            name="raceInfo"
            label={t('activityForm.race.link')}
            hint={t('activityForm.race.linkHint')}
            placeholder="https://"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
    </View>
  );
}
