import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';

/**
 * Asks before leaving a changed form. After a save, pass the navigation to the returned function:
 * it runs without the question, and only if the member has not closed the form meanwhile.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate: () => void) => void {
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

  return (navigate) => {
    isSaved.current = true;
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
