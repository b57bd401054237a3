import {zodResolver} from '@hookform/resolvers/zod';
import type {Activity} from '@sillage/domain/activities/activity';
import {randomUUID} from 'expo-crypto';
import {useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useLocale} from '@/hooks/useLocale';
import {useProfile} from '@/hooks/useProfile';
import type {ActivityFormApi, ActivityFormValues} from '../../values/ActivityFormValues';
import {createFormSchema} from '../../values/createFormSchema';
import type {DefaultsContext} from '../../values/defaultValues';

/** `buildValues` runs once, so the ids that it generates hold across retries. */
export function useActivityForm(
  buildValues: (context: DefaultsContext) => ActivityFormValues,
  editedActivity: Activity | null,
): ActivityFormApi {
  const {clock} = useDependencies();
  const profile = useProfile();
  const locale = useLocale();
  const labels = useFormatter();
  const [defaultValues] = useState(() =>
    buildValues({profile, locale, now: clock.getNow(), createId: randomUUID}),
  );
  const resolver = useMemo(
    () => zodResolver(createFormSchema({clock, labels, editedActivity})),
    [clock, labels, editedActivity],
  );

  return useForm({defaultValues, resolver, mode: 'onTouched', shouldFocusError: false});
}
