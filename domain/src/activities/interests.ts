/** Offered as chips. An activity's other interests are the organiser's own text. */
export const INTEREST_IDS = [
  'ecoRunning',
  'nature',
  'canicross',
  'photography',
  'tourism',
  'heritage',
] as const;
export type InterestId = (typeof INTEREST_IDS)[number];

export function isInterestId(interest: string): interest is InterestId {
  return INTEREST_IDS.some((interestId) => interestId === interest);
}
