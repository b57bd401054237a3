import {zodResolver} from '@hookform/resolvers/zod';
import {groupInputSchema} from '@sillage/domain/groups/group';
import {useQueryClient} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {
  DiscardGuard,
  type DiscardGuardRef,
} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import {useAction} from '@/hooks/useAction';
import {usePremiumGate} from '@/hooks/usePremiumGate';
import {useShowFormError} from '@/hooks/useShowFormError';
import {getCoverPalette} from '@/theme/identityColors';
import {getErrorReason} from '@/utils/errors/readError';
import {invalidateGroupLists} from '../groupCache';
import {AreaField} from './components/AreaField';
import {KindField} from './components/KindField';
import type {GroupFormValues, GroupInput} from './groupFormValues';

const ERROR_FIELD_NAMES = ['name', 'areaLabel', 'lat', 'description'] as const;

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

  const {control, handleSubmit, setError} = useForm<GroupFormValues, unknown, GroupInput>({
    resolver: zodResolver(groupInputSchema),
    defaultValues,
  });
  const guardRef = useRef<DiscardGuardRef>(null);
  const showFormError = useShowFormError(setError, ERROR_FIELD_NAMES);

  const saving = useAction({
    perform: save,
    successMessage,
    onSuccess() {
      invalidateGroupLists(queryClient);
      guardRef.current?.leaveSavedForm(onSaved);
    },
    onError: handleError,
  });
  const submit = (): void => void handleSubmit((input) => saving.run(input))();
  const openPremium = usePremiumGate(submit);

  function handleError(error: Error): void {
    if (getErrorReason(error) === 'premium_required') {
      openPremium('groupCreation');
    } else {
      showFormError(error);
    }
  }

  return (
    <FormScreen footer={<Button label={submitLabel} isBusy={saving.isPending} onPress={submit} />}>
      <DiscardGuard control={control} ref={guardRef} />
      {notice || (
        <Landscape
          palette={getCoverPalette(defaultValues.groupId)}
          isPanorama
          className="aspect-[3/1] w-full rounded-card"
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <KindField control={control} />
      <AreaField control={control} />
      <FormTextField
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
