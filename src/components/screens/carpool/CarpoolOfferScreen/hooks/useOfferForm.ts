import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@sillage/domain/activities/activity';
import {type CarpoolOffer, carpoolOfferInputSchema} from '@sillage/domain/carpool/carpool';
import {getDepartAtError, getSeatCountError} from '@sillage/domain/carpool/carpoolRules';
import {subMinutes} from 'date-fns';
import {pick} from 'es-toolkit';
import {randomUUID} from 'expo-crypto';
import {type Ref, useRef, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import type {DiscardGuardRef} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useShowFormError} from '@/hooks/useShowFormError';

const DEFAULT_SEAT_COUNT = 3;
const DEFAULT_TRAVEL_MINUTES = 30;
const ERROR_FIELD_NAMES = ['fromLabel', 'departAt', 'seats'] as const;

export type OfferValues = z.infer<typeof carpoolOfferInputSchema>;

interface OfferFormController {
  form: UseFormReturn<OfferValues>;
  guardRef: Ref<DiscardGuardRef>;
  submit: () => void;
  isSaving: boolean;
}

function getDefaultValues(activity: Activity, offer: CarpoolOffer | null): OfferValues {
  if (offer) {
    return {
      ...pick(offer, ['activityId', 'fromLabel', 'fromLat', 'fromLon', 'seats']),
      offerId: offer.id,
      departAt: offer.departAt.toISOString(),
    };
  }
  return {
    activityId: activity.id,
    offerId: randomUUID(),
    fromLabel: '',
    // Replaced together with `fromLabel`, which is required.
    fromLat: activity.areaLat,
    fromLon: activity.areaLon,
    departAt: subMinutes(activity.startAt, DEFAULT_TRAVEL_MINUTES).toISOString(),
    seats: DEFAULT_SEAT_COUNT,
  };
}

/** Edits `offer`, or creates one when it is null. */
export function useOfferForm(activity: Activity, offer: CarpoolOffer | null): OfferFormController {
  const {t} = useTranslation();
  const {carpoolService, clock} = useDependencies();
  const navigation = useNavigation();

  const [defaultValues] = useState(() => getDefaultValues(activity, offer));

  const schema = carpoolOfferInputSchema.superRefine(({departAt, seats}, context) => {
    const errorCodes = {
      departAt: getDepartAtError(new Date(departAt), activity.startAt, clock.getNow()),
      seats: getSeatCountError(seats, offer?.confirmedCount ?? 0),
    };
    for (const [field, message] of Object.entries(errorCodes)) {
      if (message) {
        context.addIssue({code: 'custom', path: [field], message});
      }
    }
  });
  const form = useForm({resolver: zodResolver(schema), defaultValues, mode: 'onChange'});
  const guardRef = useRef<DiscardGuardRef>(null);
  const showFormError = useShowFormError(form.setError, ERROR_FIELD_NAMES);

  const saving = useAction({
    perform: (values: OfferValues) =>
      offer ? carpoolService.updateOffer(values) : carpoolService.createOffer(values),
    successMessage: t(offer ? 'carpool.form.saved' : 'carpool.form.published'),
    onSuccess: () => guardRef.current?.leaveSavedForm(() => navigation.goBack()),
    onError: showFormError,
  });

  return {
    form,
    guardRef,
    submit: () => void form.handleSubmit(saving.run)(),
    isSaving: saving.isPending,
  };
}
