import type {validation as english} from '@/i18n/en/validation';

export const validation: typeof english = {
  invalid: 'Cette valeur n’est pas valide.',
  required: 'Ce champ est obligatoire.',
  alias_length:
    'Utilise entre {{aliasMinLength, number}} et {{aliasMaxLength, number}} caractères.',
  email_invalid: 'Saisis une adresse comme nom@example.org.',
  phone_invalid: 'Saisis un numéro comme 06 39 98 12 34.',
  code_invalid: 'Saisis les {{signInCodeLength, number}} chiffres du code.',
  sport_too_long: '{{sportMaxLength, number}} caractères maximum.',
  too_many_sports: 'Choisis {{profileSportMaxCount, number}} sports au maximum.',
  title_too_long: '{{titleMaxLength, number}} caractères maximum.',
  label_too_long: '{{labelMaxLength, number}} caractères maximum.',
  notes_too_long: '{{notesMaxLength, number}} caractères maximum.',
  request_note_too_long: '{{requestNoteMaxLength, number}} caractères maximum.',
  interest_too_long: '{{interestMaxLength, number}} caractères maximum par centre d’intérêt.',
  too_many_interests: 'Choisis {{interestMaxCount, number}} centres d’intérêt au maximum.',
  number_invalid: 'Saisis un nombre, comme 10 ou 21,1.',
  distance_out_of_range:
    'Saisis une distance entre {{distanceMinKm, number}} et {{distanceMaxKm, number}} km.',
  duration_out_of_range:
    'Choisis une durée entre {{durationMinMinutes, number}} min et {{durationMaxHours, number}} h.',
  minimum_out_of_range: 'Le minimum doit être compris entre 1 et {{participantMaxCount, number}}.',
  maximum_out_of_range: 'Le maximum doit être compris entre 2 et {{participantMaxCount, number}}.',
  minimum_above_maximum: 'Le minimum ne peut pas dépasser le maximum.',
  maximum_below_accepted:
    'Le maximum ne peut pas être inférieur au nombre de personnes déjà inscrites.',
  start_too_soon: 'Prévois un départ dans au moins {{startMinLeadMinutes, number}} minutes.',
  start_too_late: 'Prévois un départ dans les {{startMaxLeadDays, number}} prochains jours.',
  too_many_occurrences: 'Répète l’activité sur {{occurrenceMaxCount, number}} semaines au maximum.',
  training_value_out_of_range: 'Cette valeur est trop basse ou trop élevée pour une séance.',
  outside_coverage: 'Choisis un lieu en France, départements d’outre-mer compris.',
  message_too_long: '{{messageMaxLength, number}} caractères maximum.',
  seats_out_of_range: 'Propose entre 1 et {{carpoolSeatMaxCount, number}} places.',
  seats_below_confirmed: 'Garde une place pour chaque passager déjà confirmé.',
  departure_after_start: 'Le départ doit avoir lieu avant le début de l’activité.',
  departure_in_past: 'Cette heure de départ est déjà passée.',
  group_name_length:
    'Utilise entre {{groupNameMinLength, number}} et {{groupNameMaxLength, number}} caractères.',
  query_too_long: '{{addressQueryMaxLength, number}} caractères maximum.',
};
