import type {Point} from '@sillage/domain/geo/point';
import {attemptAsync} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';
import {useDependencies} from './useDependencies';
import {useToast} from './useToast';

interface LocationRequest {
  /** Resolves to null once the member has declined, or has been told why there is no position. */
  requestPosition: (accuracy: 'coarse' | 'precise') => Promise<Point | null>;
  isLocating: boolean;
}

/** Gets the position at the member's request: explains first, and offers Settings once denied. */
export function useLocationRequest(): LocationRequest {
  const {t} = useTranslation();
  const {location, externalApps} = useDependencies();
  const requestConfirmation = useConfirmation();
  const toast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function obtainPermission(): Promise<boolean> {
    const permission = await location.getPermission();
    if (permission === 'granted') {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`shell.location.${permission}.title`),
      message: t(`shell.location.${permission}.message`),
      confirmLabel: t(`shell.location.${permission}.confirm`),
    });
    if (isConfirmed && permission === 'denied') {
      await externalApps.openSettings();
      return false;
    }
    return isConfirmed && (await location.requestPermission()) === 'granted';
  }

  async function requestPosition(accuracy: 'coarse' | 'precise'): Promise<Point | null> {
    if (!(await obtainPermission())) {
      return null;
    }
    setIsLocating(true);
    const [, position] = await attemptAsync(() => location.getPosition(accuracy));
    setIsLocating(false);
    if (!position) {
      toast.showError(t('shell.location.unavailable'));
    }
    return position;
  }

  return {requestPosition, isLocating};
}
