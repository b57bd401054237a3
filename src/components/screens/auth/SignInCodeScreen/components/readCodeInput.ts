import {LIMITS} from '@sillage/domain/limits';

/**
 * The code after an edit of its input. Text that overflows the code, such as a paste after a
 * wrong code, starts a new one.
 */
export function readCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflow = digits.length > LIMITS.signInCodeLength && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, LIMITS.signInCodeLength);
}
