import {useContext} from 'react';
import {ToastContext, type Toaster} from '@/components/providers/ToastProvider/ToastContext';

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return toaster;
}
