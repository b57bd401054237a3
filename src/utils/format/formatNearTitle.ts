import {deburr} from 'es-toolkit';
import type {TFunction} from 'i18next';

/** French elides and contracts « de » before a name: d’Annecy, du Havre, des Sables-d’Olonne. */
export function formatNearTitle(t: TFunction, name: string): string {
  if (name.startsWith('Le ')) {
    return t('discover.title.nearLe', {name: name.slice('Le '.length)});
  }
  if (name.startsWith('Les ')) {
    return t('discover.title.nearLes', {name: name.slice('Les '.length)});
  }
  const startsWithVowel = /^([aeiou]|y[^aeiou])/i.test(deburr(name));
  return t(startsWithVowel ? 'discover.title.nearVowel' : 'discover.title.near', {name});
}
