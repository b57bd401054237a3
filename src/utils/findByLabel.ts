import {deburr} from 'es-toolkit';

function toComparableText(text: string): string {
  return deburr(text).trim().toLowerCase();
}

/** The id whose label is `text`, whatever its case and accents, or else `text` itself. */
export function findByLabel(
  text: string,
  ids: readonly string[],
  formatLabel: (id: string) => string,
): string {
  return ids.find((id) => toComparableText(formatLabel(id)) === toComparableText(text)) ?? text;
}
