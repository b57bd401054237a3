import {isSportId, locomotionSchema, SPORT_IDS} from '@sillage/domain/sports/sports';
import {uniq} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import {useFormatter} from '@/hooks/useFormatter';
import {useProfile} from '@/hooks/useProfile';
import {getSportAppearance} from '@/theme/sportAppearance';
import type {SectionProps} from '../SectionProps';

export function SportSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatSport} = useFormatter();
  const profile = useProfile();
  const {field: locomotion} = useController({control: form.control, name: 'locomotion'});
  // Null while the sport is free text. The field is not watched, so typing it renders no chip.
  const [selectedSport, setSelectedSport] = useState<string | null>(() => form.getValues('sport'));
  const [listedSports] = useState(() =>
    uniq([form.getValues('sport'), ...profile.sports, ...SPORT_IDS]),
  );
  const isFreeText = selectedSport === null;

  function handleSelect(sport: string | null): void {
    if (sport !== selectedSport) {
      setSelectedSport(sport);
      form.setValue('sport', sport ?? '', {shouldDirty: true});
      form.clearErrors('sport');
    }
  }

  return (
    <View ref={ref} className="-mb-1 gap-2">
      <View role="radiogroup" aria-label={t('activityForm.sport.label')}>
        <ChipRow className="-mx-4">
          {listedSports.map((listedSport) => (
            <Chip
              key={listedSport}
              role="radio"
              label={formatSport(listedSport)}
              icon={getSportAppearance(listedSport).icon}
              isSelected={listedSport === selectedSport}
              onPress={() => handleSelect(listedSport)}
            />
          ))}
          <Chip
            role="radio"
            label={t('activityForm.sport.other')}
            icon="plus"
            isSelected={isFreeText}
            onPress={() => handleSelect(null)}
          />
        </ChipRow>
      </View>
      {isFreeText && (
        <FormTextField
          control={form.control}
          name="sport"
          label={t('activityForm.sport.name')}
          placeholder={t('activityForm.sport.placeholder')}
          enterKeyHint="done"
          autoFocus
        />
      )}
      {(isFreeText || !isSportId(selectedSport)) && (
        <SegmentedControl
          label={t('activityForm.sport.locomotion')}
          options={locomotionSchema.options.map((value) => ({
            value,
            label: t(`activityForm.sport.${value}`),
          }))}
          value={locomotion.value}
          onChange={locomotion.onChange}
          className="mb-1"
        />
      )}
    </View>
  );
}
