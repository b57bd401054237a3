import {SPORT_IDS} from '@sillage/domain/sports/sports';
import {union, xor} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import {Field} from '@/components/blocks/Field/Field';
import {useFormatter} from '@/hooks/useFormatter';
import {getSportAppearance} from '@/theme/sportAppearance';
import {findByLabel} from '@/utils/findByLabel';
import type {ProfileFieldProps} from '../profileFormValues';
import {OtherSportSheet} from './OtherSportSheet';

export function SportsField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError, formatSport} = useFormatter();
  const {field, fieldState} = useController({control, name: 'sports'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sports = union<string>([...SPORT_IDS], field.value);

  /** Typing the name of a listed sport, in any case or without accents, selects that sport. */
  function handleAdd(name: string): void {
    field.onChange(union(field.value, [findByLabel(name, sports, formatSport)]));
  }

  return (
    <Field label={t('profile.form.sports')} error={formatFieldError(fieldState.error)}>
      <ChipRow isWrapping>
        {sports.map((sport) => (
          <Chip
            key={sport}
            icon={getSportAppearance(sport).icon}
            label={formatSport(sport)}
            isSelected={field.value.includes(sport)}
            onPress={() => field.onChange(xor(field.value, [sport]))}
          />
        ))}
        <Chip
          icon="plus"
          label={t('profile.form.otherSport.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <OtherSportSheet
        isOpen={isSheetOpen}
        onAdd={handleAdd}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}
