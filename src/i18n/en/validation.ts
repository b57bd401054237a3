import type {ValidationCode} from '@sillage/domain/validation/validationCode';

export const validation: Record<ValidationCode, string> = {
  invalid: 'This value isn’t valid.',
  required: 'This is required.',
  alias_length: 'Use {{aliasMinLength, number}} to {{aliasMaxLength, number}} characters.',
  email_invalid: 'Enter an address like name@example.org.',
  phone_invalid: 'Enter a number like 06 39 98 12 34.',
  code_invalid: 'Enter the {{signInCodeLength, number}} digits of the code.',
  sport_too_long: 'Use at most {{sportMaxLength, number}} characters.',
  too_many_sports: 'Choose at most {{profileSportMaxCount, number}} sports.',
  title_too_long: 'Use at most {{titleMaxLength, number}} characters.',
  label_too_long: 'Use at most {{labelMaxLength, number}} characters.',
  notes_too_long: 'Use at most {{notesMaxLength, number}} characters.',
  request_note_too_long: 'Use at most {{requestNoteMaxLength, number}} characters.',
  interest_too_long: 'Use at most {{interestMaxLength, number}} characters per interest.',
  too_many_interests: 'Choose at most {{interestMaxCount, number}} interests.',
  number_invalid: 'Enter a number, like 10 or 21.1.',
  distance_out_of_range:
    'Enter a distance from {{distanceMinKm, number}} to {{distanceMaxKm, number}} km.',
  duration_out_of_range:
    'Choose a duration from {{durationMinMinutes, number}} min to {{durationMaxHours, number}} h.',
  minimum_out_of_range: 'The minimum must be from 1 to {{participantMaxCount, number}}.',
  maximum_out_of_range: 'The maximum must be from 2 to {{participantMaxCount, number}}.',
  minimum_above_maximum: 'The minimum can’t be above the maximum.',
  maximum_below_accepted: 'The maximum can’t be below the number already going.',
  start_too_soon: 'Start at least {{startMinLeadMinutes, number}} minutes from now.',
  start_too_late: 'Start within the next {{startMaxLeadDays, number}} days.',
  too_many_occurrences: 'Repeat for at most {{occurrenceMaxCount, number}} weeks.',
  training_value_out_of_range: 'This value is too low or too high for a session.',
  outside_coverage: 'Choose a place in France, overseas departments included.',
  message_too_long: 'Use at most {{messageMaxLength, number}} characters.',
  seats_out_of_range: 'Offer 1 to {{carpoolSeatMaxCount, number}} seats.',
  departure_after_start: 'Leave before the activity starts.',
  departure_in_past: 'This departure time has already passed.',
  group_name_length:
    'Use {{groupNameMinLength, number}} to {{groupNameMaxLength, number}} characters.',
  query_too_long: 'Use at most {{addressQueryMaxLength, number}} characters.',
};
