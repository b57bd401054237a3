import {INTEREST_IDS} from '@sillage/domain/activities/interests';
import {SPORT_IDS} from '@sillage/domain/sports/sports';
import {uniq} from 'es-toolkit';
import {findByLabel} from '@/utils/findByLabel';
import type {LabelFormatter} from '@/utils/format/createLabelFormatter';

export type Labels = Pick<LabelFormatter, 'formatSport' | 'formatInterest'>;

/** A listed sport that was typed out becomes its id, so that filters find the activity. */
export function resolveSport(text: string, {formatSport}: Labels): string {
  return findByLabel(text, SPORT_IDS, formatSport);
}

/** Appends the comma-separated interests of `text`, without duplicates. */
export function appendInterests(
  interests: string[],
  text: string,
  {formatInterest}: Labels,
): string[] {
  const typedInterests = text
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .map((part) => findByLabel(part, [...INTEREST_IDS, ...interests], formatInterest));
  return uniq([...interests, ...typedInterests]);
}
