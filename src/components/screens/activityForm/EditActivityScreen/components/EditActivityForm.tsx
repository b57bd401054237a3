import {useNavigation} from '@react-navigation/native';
import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {invalidateActivityLists} from '@/cache/activityCache';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {ActivityForm} from '../../ActivityForm/ActivityForm';
import {useActivityForm} from '../../ActivityForm/hooks/useActivityForm';
import {useShowFailure} from '../../ActivityForm/hooks/useShowFailure';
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
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const showFailure = useShowFailure(form);

  const save = useAction({
    perform: (input: ActivityInput) => activityService.updateActivity(input),
    successMessage: t('activityForm.edit.success'),
    onSuccess() {
      invalidateActivityLists(queryClient);
      markSaved();
      // The member may have closed the form while it was saving.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: showFailure,
  });

  return (
    <ActivityForm
      form={form}
      mode="edit"
      submitLabel={t('common.save')}
      save={save}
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
