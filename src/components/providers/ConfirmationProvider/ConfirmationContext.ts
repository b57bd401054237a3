import {createContext} from 'react';

export interface ConfirmationOptions {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to false when the sheet is dismissed or replaced by another confirmation. */
export type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);
