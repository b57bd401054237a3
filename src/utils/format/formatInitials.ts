/** Returns the initials of the first two words, or the first two letters of a single word. */
export function formatInitials(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...words.join('')];
  return letters.slice(0, 2).join('').toUpperCase();
}
