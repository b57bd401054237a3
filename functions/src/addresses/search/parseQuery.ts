import {splitWords} from '@sillage/domain/addresses/splitWords';

import {isStopWord, isStreetType} from './vocabulary';

const POSTAL_NOISE = /\b(?:b\.? ?p|c\.?s|tsa|cidex)\.? ?\d+\b|\bcedex(?: \d\d?\b)?/gi;
const ARRONDISSEMENT = /\b(?:arrondissement|arrdt|arr)\b/gi;
const SPACED_POSTCODE = /\b(\d\d)\s(\d{3})\b/g;
const SPACED_SUFFIX = /\b(\d{1,4})\s?(bis|ter|quater)\b/gi;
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
  /** The member may still be typing it. */
  isLast: boolean;
}

export interface Query {
  text: string;
  words: QueryWord[];
  postcode: string | undefined;
  houseNumber: string | undefined;
}

function splitQuery(text: string): string[] {
  const cleanText = text
    .replace(POSTAL_NOISE, ' ')
    .replace(ARRONDISSEMENT, ' ')
    .replace(SPACED_POSTCODE, '$1$2')
    .replace(SPACED_SUFFIX, '$1$2');
  return splitWords(cleanText).slice(-MAX_WORD_COUNT);
}

/** The number before the street type, or else the number that a longer query starts with. */
function findHouseNumberIndex(tokens: string[]): number {
  const index = tokens.findIndex((token, tokenIndex) => {
    const [nextToken = '', secondNextToken = ''] = tokens.slice(tokenIndex + 1);
    const hasSuffixLetter = /^[a-z]$/.test(nextToken);
    return HOUSE_NUMBER.test(token) && isStreetType(hasSuffixLetter ? secondNextToken : nextToken);
  });
  return index === -1 && tokens.length > 2 && HOUSE_NUMBER.test(tokens[0] ?? '') ? 0 : index;
}

function isStreetNameStart(tokens: string[], index: number): boolean {
  const previousToken = tokens.slice(0, index).findLast((token) => !isStopWord(token));
  return isStreetType(previousToken ?? '');
}

export function parseQuery(text: string): Query {
  const tokens = splitQuery(text);
  const postcodeIndex = tokens.findLastIndex((token) => POSTCODE.test(token));
  const houseNumberIndex = findHouseNumberIndex(tokens);
  const lastIndex = tokens.length - 1;
  const hasWordAfterPostcode = postcodeIndex !== -1 && postcodeIndex < lastIndex;
  const lastWordIndex = postcodeIndex === lastIndex ? lastIndex - 1 : lastIndex;
  const communeIndex = hasWordAfterPostcode ? postcodeIndex + 1 : lastWordIndex;

  const words = tokens
    .map((token, index) => ({
      text: token,
      startsStreetName: isStreetNameStart(tokens, index),
      isInCommunePosition: index === communeIndex,
      isLast: index === lastIndex,
    }))
    .filter((_, index) => index !== postcodeIndex && index !== houseNumberIndex)
    .map((word, index) => ({...word, index}));
  return {text, words, postcode: tokens[postcodeIndex], houseNumber: tokens[houseNumberIndex]};
}
