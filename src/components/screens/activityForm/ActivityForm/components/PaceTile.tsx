import {distanceKmSchema} from '@sillage/domain/activities/activityInput';
import {getLocomotion} from '@sillage/domain/sports/sports';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {resolveSport} from '../../values/freeText';

export function PaceTile({form}: {form: ActivityFormApi}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [distanceText, durationMin, sport, chosenLocomotion] = useWatch({
    control: form.control,
    name: ['distanceKm', 'durationMin', 'sport', 'locomotion'],
  });
  const distanceKm = distanceKmSchema.safeParse(distanceText).data;
  const locomotion = getLocomotion(resolveSport(sport, formatter), chosenLocomotion);
  const pace =
    distanceKm && durationMin
      ? formatter.getPaceFigure({distanceKm, durationMin, locomotion})
      : null;
  const color = pace ? 'onHighlight' : 'muted';

  return (
    <View
      accessible
      className={twMerge(
        'min-h-[50px] min-w-[72px] items-center justify-center rounded-input px-2',
        pace ? 'bg-highlight' : 'bg-field',
      )}
    >
      <Text
        color={color}
        maxFontSizeMultiplier={1.2}
        className="font-extrabold text-[18px] leading-[22px]"
      >
        {pace?.value ?? '–'}
      </Text>
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
        {pace?.unit ?? t('activityForm.pace')}
      </Text>
    </View>
  );
}
