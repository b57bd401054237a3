import type {TrainingPlan} from '@sillage/domain/activities/trainingPlan';
import {range, sumBy} from 'es-toolkit';

// A distance has no duration of its own: it is drawn as if run at 4:00 min/km.
const SECONDS_PER_UNIT = {m: 0.24, s: 1, min: 60};

interface Phase {
  kind: 'easy' | 'effort' | 'recovery';
  durationSec: number;
}

export interface ChartSegment {
  kind: Phase['kind'];
  /** Fractions of the whole session, from 0 to 1. */
  offset: number;
  width: number;
}

function getSetPhases(set: TrainingPlan['sets'][number]): Phase[] {
  return range(set.repeatCount).flatMap((): Phase[] => [
    {kind: 'effort', durationSec: set.effort * SECONDS_PER_UNIT[set.effortUnit]},
    {kind: 'recovery', durationSec: set.recoverySec},
  ]);
}

export function getChartSegments({warmUpMin, sets, coolDownMin}: TrainingPlan): ChartSegment[] {
  const phases: Phase[] = [
    {kind: 'easy', durationSec: warmUpMin * SECONDS_PER_UNIT.min},
    ...sets.flatMap(getSetPhases),
    {kind: 'easy', durationSec: coolDownMin * SECONDS_PER_UNIT.min},
  ];
  const totalSec = sumBy(phases, ({durationSec}) => durationSec);
  const segments: ChartSegment[] = [];
  let elapsedSec = 0;
  for (const {kind, durationSec} of phases.filter((phase) => phase.durationSec > 0)) {
    segments.push({kind, offset: elapsedSec / totalSec, width: durationSec / totalSec});
    elapsedSec += durationSec;
  }
  return segments;
}
