import {isSportId, locomotionSchema, SPORT_IDS} from '@sillage/domain/sports/sports';
import {uniq} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {TextField} from '@/components/blocks/TextField/TextField';
import {getBlurHandler} from '@/components/screens/common/FormTextField/getBlurHandler';
import {useFormatter} from '@/hooks/useFormatter';
import {useProfile} from '@/hooks/useProfile';
import {getSportAppearance} from '@/theme/sportAppearance';
import type {SectionProps} from '../SectionProps';

export function SportSection({form: {control}, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatSport, formatFieldError} = useFormatter();
  const profile = useProfile();
  const {field: sport, fieldState} = useController({control, name: 'sport'});
  const {field: locomotion} = useController({control, name: 'locomotion'});
  const [listedSports] = useState(() => uniq([sport.value, ...profile.sports, ...SPORT_IDS]));
  const [isFreeText, setIsFreeText] = useState(false);

  function handleSelect(listedSport: string): void {
    setIsFreeText(false);
    sport.onChange(listedSport);
  }

  function handleSelectOther(): void {
    if (!isFreeText) {
      setIsFreeText(true);
      sport.onChange('');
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
              isSelected={!isFreeText && listedSport === sport.value}
              onPress={() => handleSelect(listedSport)}
            />
          ))}
          <Chip
            role="radio"
            label={t('activityForm.sport.other')}
            icon="plus"
            isSelected={isFreeText}
            onPress={handleSelectOther}
          />
        </ChipRow>
      </View>
      {isFreeText && (
        <TextField
          label={t('activityForm.sport.name')}
          placeholder={t('activityForm.sport.placeholder')}
          value={sport.value}
          onChangeText={sport.onChange}
          onBlur={getBlurHandler(sport)}
          error={formatFieldError(fieldState.error)}
          enterKeyHint="done"
          autoFocus
        />
      )}
      {(isFreeText || !isSportId(sport.value)) && (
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
