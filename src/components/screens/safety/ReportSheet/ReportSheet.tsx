import {zodResolver} from '@hookform/resolvers/zod';
import {REPORT_REASONS, reportInputSchema, type ReportTarget} from '@sillage/domain/safety/report';
import {isEqual} from 'es-toolkit';
import {randomUUID} from 'expo-crypto';
import {type ReactElement, useEffect, useState} from 'react';
import {Controller, type FieldErrors, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import type {z} from 'zod';
import {Button} from '@/components/blocks/Button/Button';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {OptionRow} from '@/components/blocks/OptionRow/OptionRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';

type Report = z.output<typeof reportInputSchema>;

interface ReportSheetProps {
  /** The sheet is open while there is one. */
  target: ReportTarget | null;
  onClose: () => void;
}

/** Above the keyboard, the sheet has no room to show the error of a missing `reason`. */
function handleInvalid({reason}: FieldErrors): void {
  if (reason) {
    Keyboard.dismiss();
  }
}

export function ReportSheet({target, onClose}: ReportSheetProps): ReactElement {
  const {t} = useTranslation();
  const {safetyService} = useDependencies();

  const {control, handleSubmit, reset} = useForm({resolver: zodResolver(reportInputSchema)});

  // The draft and its id survive closing the sheet, until another target replaces them.
  const [draftTarget, setDraftTarget] = useState<ReportTarget | null>(null);
  if (target && !isEqual(target, draftTarget)) {
    setDraftTarget(target);
  }
  useEffect(() => {
    if (draftTarget) {
      reset({reportId: randomUUID(), target: draftTarget, comment: ''});
    }
  }, [draftTarget, reset]);

  const sending = useAction({
    perform: (report: Report) => safetyService.createReport(report),
    successMessage: t('safety.report.done'),
    onSuccess() {
      onClose();
      setDraftTarget(null);
    },
  });

  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      endsWithInput
      title={t(`safety.report.titles.${target?.type ?? 'member'}`)}
      footer={
        <Button
          label={t('safety.report.send')}
          isBusy={sending.isPending}
          onPress={() => void handleSubmit(sending.run, handleInvalid)()}
        />
      }
    >
      <Text color="muted">{t('safety.report.introduction')}</Text>
      <Controller
        control={control}
        name="reason"
        render={({field, fieldState}) => (
          <View className="gap-2">
            <FieldError message={fieldState.error && t('safety.report.reasonRequired')} />
            <View role="radiogroup" aria-label={t('safety.report.reason')}>
              <RowGroup>
                {REPORT_REASONS.map((reason) => (
                  <OptionRow
                    key={reason}
                    title={t(`safety.report.reasons.${reason}`)}
                    isSelected={field.value === reason}
                    onPress={() => field.onChange(reason)}
                  />
                ))}
              </RowGroup>
            </View>
          </View>
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="comment"
        label={t('safety.report.comment')}
        hint={t('safety.report.emergency')}
      />
    </Sheet>
  );
}
