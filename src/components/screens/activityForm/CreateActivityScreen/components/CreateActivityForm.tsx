import {StackActions, useNavigation} from '@react-navigation/native';
import {LIMITS} from '@sillage/domain/limits';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import type {DiscardGuardRef} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import {usePushPrompt} from '@/hooks/usePushPrompt';
import {ActivityForm} from '../../ActivityForm/ActivityForm';
import {useActivityForm} from '../../ActivityForm/hooks/useActivityForm';
import type {ActivityFormValues} from '../../values/ActivityFormValues';
import type {DefaultsContext} from '../../values/defaultValues';
import {usePublication} from '../hooks/usePublication';

interface CreateActivityFormProps {
  buildValues: (context: DefaultsContext) => ActivityFormValues;
  /** The detail screen opens once it resolves. */
  onPublished?: (activityId: string) => Promise<void>;
}

export function CreateActivityForm({
  buildValues,
  onPublished,
}: CreateActivityFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const promptForPush = usePushPrompt();
  const form = useActivityForm(buildValues, null);
  const guardRef = useRef<DiscardGuardRef>(null);

  async function handlePublished(activityId: string): Promise<void> {
    await onPublished?.(activityId);
    guardRef.current?.leaveSavedForm(() => {
      navigation.dispatch(StackActions.replace('ActivityDetail', {activityId}));
      promptForPush();
    });
  }

  const {publish, isRetry, isLimitReached, openPremium} = usePublication(form, handlePublished);

  return (
    <ActivityForm
      form={form}
      mode={isRetry ? 'retry' : 'create'}
      submitLabel={t('activityForm.create.submit')}
      save={publish}
      guardRef={guardRef}
      notice={
        isLimitReached && (
          <Banner
            tone="warning"
            icon="star-four-points"
            message={t('activityForm.create.freeLimit', {maxCount: LIMITS.freeOpenActivityCount})}
            onPress={openPremium}
          />
        )
      }
    />
  );
}
