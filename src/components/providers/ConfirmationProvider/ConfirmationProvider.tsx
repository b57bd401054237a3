import {useCallback, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from './ConfirmationContext';

interface ConfirmationProviderProps {
  children: ReactNode;
}

export function ConfirmationProvider({children}: ConfirmationProviderProps): ReactElement {
  const {t} = useTranslation();
  const [options, setOptions] = useState<ConfirmationOptions | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((nextOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    setIsOpen(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveConfirmation(isConfirmed: boolean): void {
    resolveRef.current?.(isConfirmed);
    setIsOpen(false);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {options && (
        <Sheet
          isOpen={isOpen}
          onClose={() => resolveConfirmation(false)}
          title={options.title}
          footer={
            <>
              <Button
                variant={options.isDestructive ? 'destructive' : 'primary'}
                label={options.confirmLabel}
                onPress={() => resolveConfirmation(true)}
              />
              <Button
                variant="secondary"
                label={options.cancelLabel ?? t('common.cancel')}
                onPress={() => resolveConfirmation(false)}
              />
            </>
          }
        >
          <Text color="muted" className="pb-2">
            {options.message}
          </Text>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
