function createWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

export const COUNTRY_WORD = 'france';

const STOP_WORDS = createWordSet('a au aux d de des du en et l la le les lez sous sur');

const STREET_TYPES = createWordSet(
  'allee allees avenue boulevard chaussee chemin cour cours faubourg impasse montee passage ' +
    'place quai route rue ruelle square traverse voie',
);

/** Words that many names share, so that they say little about which one is meant. */
const GENERIC_WORDS = createWordSet(
  'cite esplanade gare hameau lotissement parvis promenade residence saint sainte sentier villa',
);

const STOP_WORD_WEIGHT = 0.1;
const GENERIC_WORD_WEIGHT = 0.5;

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

export function isGenericWord(word: string): boolean {
  return isStreetType(word) || GENERIC_WORDS.has(word);
}

/** How much a match on `word` identifies a name, from 0 to 1. */
export function getWordWeight(word: string): number {
  if (isStopWord(word)) {
    return STOP_WORD_WEIGHT;
  }
  return isGenericWord(word) ? GENERIC_WORD_WEIGHT : 1;
}

export function isDistinctive(word: string): boolean {
  return getWordWeight(word) === 1;
}
