import {deburr} from 'es-toolkit';

const ABBREVIATIONS = new Map(
  Object.entries({
    all: 'allee',
    av: 'avenue',
    ave: 'avenue',
    bd: 'boulevard',
    bld: 'boulevard',
    blvd: 'boulevard',
    boul: 'boulevard',
    bvd: 'boulevard',
    ch: 'chemin',
    chem: 'chemin',
    dr: 'docteur',
    fbg: 'faubourg',
    fg: 'faubourg',
    gal: 'general',
    gd: 'grand',
    gde: 'grande',
    imp: 'impasse',
    mt: 'mont',
    pdt: 'president',
    pl: 'place',
    pte: 'porte',
    r: 'rue',
    rte: 'route',
    sq: 'square',
    ss: 'sous',
    st: 'saint',
    ste: 'sainte',
  }),
);

const ORDINAL = /^0?(\d{1,2})(?:e|er|ere|eme|ieme)$/;

/**
 * The comparable words of a name or a query: lower case, without accents or punctuation, with
 * abbreviations expanded and ordinals reduced to their number ("11ème" becomes "11").
 */
export function splitWords(text: string): string[] {
  const plainText = deburr(text.normalize('NFKC')).toLowerCase().replace(/\bs\//g, 'sur ');
  const words = plainText.match(/[a-z0-9]+/g) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word.replace(ORDINAL, '$1'));
}
