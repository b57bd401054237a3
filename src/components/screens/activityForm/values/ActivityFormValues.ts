import type {Activity, ActivityType} from '@sillage/domain/activities/activity';
import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import type {TrainingPlan} from '@sillage/domain/activities/trainingPlan';
import type {Precision} from '@sillage/domain/addresses/address';
import type {Level} from '@sillage/domain/sports/level';
import type {Locomotion} from '@sillage/domain/sports/sports';
import type {UseFormReturn} from 'react-hook-form';

export interface TrainingSetValues {
  repeatCount: number | null;
  effort: number | null;
  effortUnit: TrainingPlan['sets'][number]['effortUnit'];
  recoverySec: number | null;
}

export interface TrainingPlanValues {
  warmUpMin: number | null;
  sets: TrainingSetValues[];
  coolDownMin: number | null;
}

export interface MeetingPointValues {
  meetLat: number | null;
  meetLon: number | null;
  meetLabel: string;
  meetPrecision: Precision;
  meetCommune: string;
}

/** A field that the server validates has the payload's name, so that its error lands beside it. */
export interface ActivityFormValues extends MeetingPointValues {
  activityId: string;
  sport: string;
  locomotion: Locomotion;
  type: ActivityType;
  title: string;
  raceName: string;
  raceInfo: string;
  /** ISO 8601 */
  startAt: string;
  timeZone: string;
  distanceKm: string;
  durationMin: number | null;
  hasTrainingPlan: boolean;
  trainingPlan: TrainingPlanValues;
  level: Level;
  minParticipants: number | null;
  maxParticipants: number | null;
  interests: string[];
  /** Typed but not yet added. It is saved with the others. */
  interestText: string;
  notes: string;
  groupId: string | null;
  groupName: string | null;
  visibility: Activity['visibility'];
  isRepeating: boolean;
  occurrenceCount: number | null;
  /** Enough ids for the longest series. A retry sends the same ones. */
  repeatActivityIds: string[];
}

export type ActivityFormApi = UseFormReturn<ActivityFormValues, unknown, ActivityInput>;
