import {z} from 'zod';
import {createStoredAtom} from './storedValues';

export const LANGUAGE_OPTIONS = ['system', 'fr', 'en'] as const;
export const languageAtom = createStoredAtom('device.language', z.enum(LANGUAGE_OPTIONS), 'system');

export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;
export const appearanceAtom = createStoredAtom(
  'device.appearance',
  z.enum(APPEARANCE_OPTIONS),
  'system',
);
