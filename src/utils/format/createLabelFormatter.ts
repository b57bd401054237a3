import {isInterestId} from '@sillage/domain/activities/interests';
import {LIMITS} from '@sillage/domain/limits';
import {isSportId} from '@sillage/domain/sports/sports';
import {validationCodeSchema} from '@sillage/domain/validation/validationCode';
import type {TFunction} from 'i18next';

const VALIDATION_PARAMETERS = {...LIMITS, durationMaxHours: LIMITS.durationMaxMinutes / 60};

export interface LabelFormatter {
  /** Free text stays as typed. */
  formatSport: (sport: string) => string;
  /** Free text stays as typed. */
  formatInterest: (interest: string) => string;
  /** Takes a react-hook-form field error, whose `message` is a ValidationCode, or the code itself. */
  formatFieldError: (error: {message?: string} | string | null | undefined) => string | undefined;
}

export function createLabelFormatter(t: TFunction): LabelFormatter {
  return {
    formatSport: (sport) => (isSportId(sport) ? t(`common.sports.${sport}`) : sport),
    formatInterest: (interest) =>
      isInterestId(interest) ? t(`common.interests.${interest}`) : interest,
    formatFieldError: (error) => {
      if (!error) {
        return undefined;
      }
      const code = validationCodeSchema.parse(typeof error === 'string' ? error : error.message);
      return t(`validation.${code}`, VALIDATION_PARAMETERS);
    },
  };
}
