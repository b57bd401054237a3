import type {Locomotion} from './sports';

export interface Effort {
  distanceKm: number;
  durationMin: number;
  locomotion: Locomotion;
}

export type Pace =
  {unit: 'minPerKm'; minutes: number; seconds: number} | {unit: 'kmPerHour'; speed: number};

export function getPace({distanceKm, durationMin, locomotion}: Effort): Pace {
  if (locomotion === 'wheels') {
    return {unit: 'kmPerHour', speed: distanceKm / (durationMin / 60)};
  }
  // Round before splitting, so that 359.7 s gives 6:00 and not 5:60.
  const secondsPerKm = Math.round((durationMin * 60) / distanceKm);
  return {unit: 'minPerKm', minutes: Math.floor(secondsPerKm / 60), seconds: secondsPerKm % 60};
}
