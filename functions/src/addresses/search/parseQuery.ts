import {splitWords} from '@sillage/domain/addresses/splitWords';

import {COUNTRY_WORD, isGenericWord, isStopWord, isStreetType} from './vocabulary';

const POSTAL_NOISE = /(?<!\p{L})(?:(?:b\.? ?p|c\.?s|tsa|cidex)\.? ?\d+|c[eé]dex(?: \d\d?\b)?)/giu;
const ARRONDISSEMENT = /\b(?:arrondissement|arrdt|arr)\b/gi;
const SPACED_POSTCODE = /\b(\d\d)\s(\d{3})\b/g;
const SPACED_SUFFIX = /\b(\d{1,4})\s(bis|ter|quater|[abct])(?=[\s,]+\p{L})/giu;
/** "12rue", "26000valence" and "paris11", but neither "12bis" nor "11eme". */
const GLUED_NUMBER =
  /(?<=\d)(?!bis|ter\b|quater|i?[eè]me|[eè]re)(?=\p{L}{3})|(?<=\p{L}{2})(?=\d)/giu;
const POSTCODE_START = /^\d{2,4}$/;
const POSTCODE = /^\d{5}$/;
const HOUSE_NUMBER = /^\d{1,4}(?:bis|ter|quater|[a-z])?$/;

/** Bounds the cost of a search. The end of a long address holds its street and commune. */
const MAX_WORD_COUNT = 16;

export interface QueryWord {
  text: string;
  /** The position in `Query.words`. */
  index: number;
  /** The first word after a street type and its articles: "Lyon" in "rue de Lyon". */
  startsStreetName: boolean;
  /** Where an address has its commune: beside the postcode, or last if there is none. */
  isInCommunePosition: boolean;
  /** Just before the house number or street type: "Annecy" in "Annecy, 12 rue Royale". */
  precedesStreet: boolean;
  /** The member may still be typing it. */
  isLast: boolean;
}

export interface Query {
  text: string;
  words: QueryWord[];
  /** Shorter than five digits only when it is the whole query. */
  postcode: string | undefined;
  houseNumber: string | undefined;
}

function splitQuery(text: string): string[] {
  const cleanText = text
    .normalize('NFKC')
    .replace(GLUED_NUMBER, ' ')
    .replace(POSTAL_NOISE, ' ')
    .replace(ARRONDISSEMENT, ' ')
    .replace(SPACED_POSTCODE, '$1$2')
    .replace(SPACED_SUFFIX, '$1$2');
  return splitWords(cleanText).slice(-MAX_WORD_COUNT);
}

/** The number before "rue" or "cité", or else the number that a longer query starts with. */
function findHouseNumberIndex(tokens: string[]): number {
  const index = tokens.findIndex(
    (token, tokenIndex) => HOUSE_NUMBER.test(token) && isGenericWord(tokens[tokenIndex + 1] ?? ''),
  );
  return index === -1 && tokens.length > 2 && HOUSE_NUMBER.test(tokens[0] ?? '') ? 0 : index;
}

/** In "Grande Rue" and "rue du Quai", the street type ends the name instead of announcing it. */
function isStreetNameStart(tokens: string[], index: number): boolean {
  const typeIndex = tokens.slice(0, index).findLastIndex((token) => !isStopWord(token));
  const isGrandeRue = /^grande?$/.test(tokens[typeIndex - 1] ?? '') && typeIndex === index - 1;
  return (
    isStreetType(tokens[typeIndex] ?? '') && !isGrandeRue && !isStreetNameStart(tokens, typeIndex)
  );
}

function findPostcodeIndex(tokens: string[]): number {
  const isPostcodeStart = tokens.length === 1 && POSTCODE_START.test(tokens[0] ?? '');
  return isPostcodeStart ? 0 : tokens.findLastIndex((token) => POSTCODE.test(token));
}

/** The word after the postcode, or else the last one before a number or the country. */
function findCommuneIndex(tokens: string[], postcodeIndex: number): number {
  const lastNameIndex = tokens.findLastIndex(
    (token, index) =>
      !/^\d/.test(token) && (token !== COUNTRY_WORD || isStopWord(tokens[index - 1] ?? '')),
  );
  return postcodeIndex !== -1 && postcodeIndex < lastNameIndex ? postcodeIndex + 1 : lastNameIndex;
}

export function parseQuery(text: string): Query {
  const tokens = splitQuery(text);
  const postcodeIndex = findPostcodeIndex(tokens);
  const houseNumberIndex = findHouseNumberIndex(tokens);
  const communeIndex = findCommuneIndex(tokens, postcodeIndex);

  const words = tokens
    .map((token, index) => ({
      text: token,
      startsStreetName: !isStopWord(token) && isStreetNameStart(tokens, index),
      isInCommunePosition: index === communeIndex,
      precedesStreet: index + 1 === houseNumberIndex || isStreetType(tokens[index + 1] ?? ''),
      isLast: index === tokens.length - 1,
    }))
    .filter((_, index) => index !== postcodeIndex && index !== houseNumberIndex)
    .map((word, index) => ({...word, index}));
  return {
    text: text.trim().replace(/\s+/g, ' '),
    words,
    postcode: tokens[postcodeIndex],
    houseNumber: tokens[houseNumberIndex],
  };
}
