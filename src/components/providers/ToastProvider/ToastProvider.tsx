import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';
import {useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast, type ToastTone} from './Toast';
import {ToastContext, type Toaster} from './ToastContext';

const HAPTICS: Record<ToastTone, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
  info: NotificationFeedbackType.Warning,
};

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<{id: number; tone: ToastTone; message: string} | null>(null);
  const lastId = useRef(0);
  const dismissToast = useCallback(() => setToast(null), []);

  const toaster = useMemo<Toaster>(() => {
    function showToast(tone: ToastTone, message: string): void {
      void notificationAsync(HAPTICS[tone]);
      AccessibilityInfo.announceForAccessibility(message);
      lastId.current += 1;
      setToast({id: lastId.current, tone, message});
    }
    return {
      showSuccess: (message) => showToast('success', message),
      showError: (message) => showToast('error', message),
      showInfo: (message) => showToast('info', message),
    };
  }, []);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <Toast key={toast.id} tone={toast.tone} message={toast.message} onDismiss={dismissToast} />
      )}
    </ToastContext>
  );
}
