import {zodResolver} from '@hookform/resolvers/zod';
import {groupInputSchema} from '@sillage/domain/groups/group';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {usePremiumGate} from '@/hooks/usePremiumGate';
import {useToast} from '@/hooks/useToast';
import {getCoverPalette} from '@/theme/identityColors';
import {getErrorReason, getFieldErrors} from '@/utils/errors/readError';
import {invalidateGroupLists} from '../groupCache';
import {AreaField} from './components/AreaField';
import {GroupTextField} from './components/GroupTextField';
import {KindField} from './components/KindField';
import type {GroupFormValues, GroupInput} from './groupFormValues';

const SHOWN_ERROR_FIELDS = ['name', 'areaLabel', 'lat', 'description'] as const;

interface GroupFormProps {
  defaultValues: Partial<GroupFormValues> & Pick<GroupFormValues, 'groupId'>;
  submitLabel: string;
  successMessage: string;
  save: (input: GroupInput) => Promise<void>;
  onSaved: () => void;
  /** Shown above the fields. */
  notice?: ReactNode;
}

export function GroupForm({
  defaultValues,
  submitLabel,
  successMessage,
  save,
  onSaved,
  notice,
}: GroupFormProps): ReactElement {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const {control, formState, handleSubmit, setError} = useForm<
    GroupFormValues,
    unknown,
    GroupInput
  >({
    resolver: zodResolver(groupInputSchema),
    defaultValues,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saving = useAction({
    perform: save,
    successMessage,
    onSuccess() {
      invalidateGroupLists(queryClient);
      allowLeaving();
      onSaved();
    },
    onError: handleError,
  });
  const submit = (): void => void handleSubmit((input) => saving.run(input))();
  const openPremium = usePremiumGate(submit);

  function handleError(error: Error): void {
    const reason = getErrorReason(error);
    if (reason === 'premium_required') {
      openPremium('groupCreation');
      return;
    }
    const fieldErrors = getFieldErrors(error);
    for (const name of SHOWN_ERROR_FIELDS.filter((field) => field in fieldErrors)) {
      setError(name, {message: fieldErrors[name]});
    }
    toast.showError(t(`errors.${reason}`));
  }

  return (
    <FormScreen footer={<Button label={submitLabel} isBusy={saving.isPending} onPress={submit} />}>
      {notice || (
        <Landscape
          palette={getCoverPalette(defaultValues.groupId)}
          isPanorama
          className="aspect-[3/1] w-full rounded-card"
        />
      )}
      <GroupTextField
        control={control}
        name="name"
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <KindField control={control} />
      <AreaField control={control} />
      <GroupTextField
        multiline
        control={control}
        name="description"
        label={t('groups.form.description')}
        placeholder={t('groups.form.descriptionPlaceholder')}
        hint={t('groups.form.descriptionHint')}
      />
    </FormScreen>
  );
}
