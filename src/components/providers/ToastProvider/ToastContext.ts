import {createContext} from 'react';

export interface Toaster {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  showInfo: (message: string) => void;
}

export const ToastContext = createContext<Toaster | null>(null);
