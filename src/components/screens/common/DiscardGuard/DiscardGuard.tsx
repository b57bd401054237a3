import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type Ref, useImperativeHandle, useRef} from 'react';
import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@/hooks/useConfirmation';

export interface DiscardGuardRef {
  /** Runs `navigate` without the question, unless the member has closed the form meanwhile. */
  leaveSavedForm: (navigate: () => void) => void;
}

interface DiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  ref: Ref<DiscardGuardRef>;
}

/**
 * Asks before leaving a changed form. It is a component, so that its subscription to `isDirty`
 * does not render the form.
 */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  ref,
}: DiscardGuardProps<Values, Output>): null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {isDirty} = useFormState({control});
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('shell.discard.title'),
      message: t('shell.discard.message'),
      confirmLabel: t('shell.discard.confirm'),
      cancelLabel: t('shell.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({data}) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  useImperativeHandle(ref, () => ({
    leaveSavedForm(navigate) {
      isSaved.current = true;
      if (navigation.isFocused()) {
        navigate();
      }
    },
  }));

  return null;
}
