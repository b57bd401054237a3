import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';

/** Asks before leaving a changed form. Call the result before navigating away after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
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

  usePreventRemove(hasChanges, async ({data}) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
