import {INTEREST_IDS} from '@sillage/domain/activities/interests';
import type {Level} from '@sillage/domain/sports/level';
import type {SportId} from '@sillage/domain/sports/sports';
import type {User} from '@sillage/domain/users/user';
import {range} from 'es-toolkit';

import type {ActivitySeed} from './activitySeed';
import {COMMUNITY_PLACES, type CommunityPlace} from './places';
import {getCyclicItem, SeededRandom} from './SeededRandom';

const RANDOM_SEED = 74_000;
/** About 600 m each way, so that the activities of one place get distinct pins. */
const SCATTER_DEGREES = 0.012;

type Template = [
  sport: SportId,
  title: string,
  level: Level,
  distanceKm: number,
  speedKmPerHour: number,
  startHour: number,
];

/** `%` stands for the landmark. */
const TEMPLATES: Template[] = [
  ['running', 'Sortie longue par %', 'advanced', 20, 11.5, 8],
  ['trail', 'Trail du matin vers %', 'intermediate', 12, 8, 7],
  ['hiking', 'Rando et pique-nique vers %', 'beginner', 11, 3.2, 9],
  ['cycling', 'Boucle vélo par %', 'intermediate', 55, 24, 9],
  ['jogging', 'Footing tranquille, direction %', 'beginner', 6, 8.5, 18],
  ['running', '10 km après le boulot par %', 'intermediate', 10, 10.5, 19],
  ['walking', 'Balade photo vers %', 'beginner', 5, 3.8, 14],
  ['mountainBiking', 'VTT sur les chemins vers %', 'advanced', 30, 13, 9],
  ['trail', 'À la frontale vers %', 'advanced', 14, 8.5, 19],
  ['running', 'Pause de midi par %', 'intermediate', 8, 11, 12],
  ['raceWalking', 'Marche sportive vers %', 'intermediate', 9, 7, 10],
  ['hiking', 'Grande boucle à pied par %', 'intermediate', 17, 3.6, 8],
  ['rollerSkating', 'Roller en groupe vers %', 'intermediate', 16, 14, 15],
  ['cycling', 'Café-vélo, cap sur %', 'beginner', 28, 18, 10],
  ['running', 'Allure semi par %', 'expert', 15, 14, 18],
  ['extremeTrail', 'Prépa ultra vers %', 'expert', 44, 6.5, 6],
  ['trail', 'Premier trail vers %', 'beginner', 7, 7, 10],
];

const NOTES = [
  null,
  'On part à l’heure et on s’attend à chaque croisement. Pense à prendre de l’eau.',
  'Allure où l’on peut discuter. Un café à l’arrivée pour celles et ceux qui ont le temps.',
  'Sortie maintenue s’il pleut un peu, annulée en cas d’orage.',
  'Je connais bien le parcours et j’ai la trace. Un raccourci est possible à mi-chemin.',
];

function buildFields(
  random: SeededRandom,
  {landmark}: CommunityPlace,
  [sport, title, level, typicalDistanceKm, speedKmPerHour]: Template,
): Omit<ActivitySeed['fields'], 'activityId'> {
  const distanceKm = Math.round(typicalDistanceKm * (0.85 + random.getFraction() * 0.3));
  return {
    sport,
    level,
    title: title.replace('%', landmark),
    distanceKm,
    durationMin: Math.round((distanceKm / speedKmPerHour) * 12) * 5,
    maxParticipants: random.pickItem([null, null, 4, 6, 8, 8, 10, 12]),
    interests: random.getFraction() < 0.4 ? [random.pickItem(INTEREST_IDS)] : [],
    notes: random.pickItem(NOTES),
  };
}

/** Organisers rotate through `community`, which keeps each within the free limit. */
export function listCommunityActivities(community: User[]): ActivitySeed[] {
  const random = new SeededRandom(RANDOM_SEED);
  const scatter = (degrees: number): number =>
    degrees + (random.getFraction() - 0.5) * SCATTER_DEGREES;

  return COMMUNITY_PLACES.flatMap((place) => range(place.activityCount).map(() => place)).map(
    (place, index) => {
      const template = getCyclicItem(TEMPLATES, index);
      const dayOffset = 1 + Math.floor(random.getFraction() ** 1.6 * 35);
      return {
        fields: {activityId: `activity-${index}`, ...buildFields(random, place, template)},
        start: [dayOffset, template[5], random.pickItem([0, 0, 15, 30, 30])],
        place: {...place, lat: scatter(place.lat), lon: scatter(place.lon)},
        organiser: getCyclicItem(community, index),
        accepted: range(random.getInteger(0, 3)).map((offset) =>
          getCyclicItem(community, index + 7 * (offset + 1)),
        ),
      };
    },
  );
}
