import {zodResolver} from '@hookform/resolvers/zod';
import {participationRequestSchema} from '@sillage/domain/participations/participationInput';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {useActivityAction} from '@/components/screens/activity/hooks/useActivityAction';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import {useDependencies} from '@/hooks/useDependencies';
import {usePushPrompt} from '@/hooks/usePushPrompt';

const noteFormSchema = participationRequestSchema.pick({note: true});

interface RequestSheetProps {
  activityId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Closing it keeps the note, so that an accidental swipe loses no text. */
export function RequestSheet({activityId, isOpen, onClose}: RequestSheetProps): ReactElement {
  const {t} = useTranslation();
  const {participationService} = useDependencies();
  const promptForPush = usePushPrompt();
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {note: ''},
    mode: 'onChange',
  });
  const request = useActivityAction<{note: string | null}>({
    perform: ({note}) => participationService.requestParticipation({activityId, note}),
    successMessage: t('activity.request.done'),
    onSuccess() {
      onClose();
      reset();
      promptForPush();
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      endsWithInput
      title={t('activity.actions.request')}
      footer={
        <Button
          label={t('activity.request.send')}
          isBusy={request.isPending}
          onPress={handleSubmit(request.run)}
        />
      }
    >
      <Text color="muted">{t('activity.request.explanation')}</Text>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('activity.request.note')}
        placeholder={t('activity.request.placeholder')}
      />
    </Sheet>
  );
}
