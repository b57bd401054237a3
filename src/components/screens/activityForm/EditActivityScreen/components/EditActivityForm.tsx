import {useNavigation} from '@react-navigation/native';
import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {useQueryClient} from '@tanstack/react-query';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {invalidateActivityLists} from '@/cache/activityCache';
import type {DiscardGuardRef} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useShowFormError} from '@/hooks/useShowFormError';
import {ActivityForm} from '../../ActivityForm/ActivityForm';
import {useActivityForm} from '../../ActivityForm/hooks/useActivityForm';
import {ERROR_FIELD_NAMES} from '../../ActivityForm/sections';
import {buildEditValues} from '../../values/defaultValues';
import {ChangeNotice} from './ChangeNotice';

interface EditActivityFormProps {
  activity: Activity;
  details: ActivityDetails;
}

export function EditActivityForm({activity, details}: EditActivityFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activityService} = useDependencies();
  const queryClient = useQueryClient();
  const form = useActivityForm(
    (context) => buildEditValues({activity, details}, context),
    activity,
  );
  const guardRef = useRef<DiscardGuardRef>(null);
  const showFormError = useShowFormError(form.setError, ERROR_FIELD_NAMES);

  const save = useAction({
    perform: (input: ActivityInput) => activityService.updateActivity(input),
    successMessage: t('activityForm.edit.success'),
    onSuccess() {
      invalidateActivityLists(queryClient);
      guardRef.current?.leaveSavedForm(() => navigation.goBack());
    },
    onError: showFormError,
  });

  return (
    <ActivityForm
      form={form}
      mode="edit"
      submitLabel={t('common.save')}
      save={save}
      guardRef={guardRef}
      notice={
        <ChangeNotice
          form={form}
          previous={{...activity, ...details}}
          recipientCount={activity.acceptedCount - 1}
        />
      }
    />
  );
}
