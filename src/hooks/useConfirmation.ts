import {useContext} from 'react';
import {
  ConfirmationContext,
  type RequestConfirmation,
} from '@/components/providers/ConfirmationProvider/ConfirmationContext';

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  }
  return requestConfirmation;
}
