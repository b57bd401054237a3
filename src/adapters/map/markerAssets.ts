import type {SportId} from '@sillage/domain/sports/sports';

import type {ColorScheme} from '@/theme/colors';
import countDark from '@assets/map/markers/dark/count.png';
import cyclingDark from '@assets/map/markers/dark/cycling.png';
import extremeTrailDark from '@assets/map/markers/dark/extremeTrail.png';
import hikingDark from '@assets/map/markers/dark/hiking.png';
import joggingDark from '@assets/map/markers/dark/jogging.png';
import mountainBikingDark from '@assets/map/markers/dark/mountainBiking.png';
import otherDark from '@assets/map/markers/dark/other.png';
import raceWalkingDark from '@assets/map/markers/dark/raceWalking.png';
import rollerSkatingDark from '@assets/map/markers/dark/rollerSkating.png';
import runningDark from '@assets/map/markers/dark/running.png';
import trailDark from '@assets/map/markers/dark/trail.png';
import walkingDark from '@assets/map/markers/dark/walking.png';
import countLight from '@assets/map/markers/light/count.png';
import cyclingLight from '@assets/map/markers/light/cycling.png';
import extremeTrailLight from '@assets/map/markers/light/extremeTrail.png';
import hikingLight from '@assets/map/markers/light/hiking.png';
import joggingLight from '@assets/map/markers/light/jogging.png';
import mountainBikingLight from '@assets/map/markers/light/mountainBiking.png';
import otherLight from '@assets/map/markers/light/other.png';
import raceWalkingLight from '@assets/map/markers/light/raceWalking.png';
import rollerSkatingLight from '@assets/map/markers/light/rollerSkating.png';
import runningLight from '@assets/map/markers/light/running.png';
import trailLight from '@assets/map/markers/light/trail.png';
import walkingLight from '@assets/map/markers/light/walking.png';

type MarkerName = SportId | 'other' | 'count';

export const MARKER_ASSETS: Record<ColorScheme, Record<MarkerName, number>> = {
  light: {
    count: countLight,
    cycling: cyclingLight,
    extremeTrail: extremeTrailLight,
    hiking: hikingLight,
    jogging: joggingLight,
    mountainBiking: mountainBikingLight,
    other: otherLight,
    raceWalking: raceWalkingLight,
    rollerSkating: rollerSkatingLight,
    running: runningLight,
    trail: trailLight,
    walking: walkingLight,
  },
  dark: {
    count: countDark,
    cycling: cyclingDark,
    extremeTrail: extremeTrailDark,
    hiking: hikingDark,
    jogging: joggingDark,
    mountainBiking: mountainBikingDark,
    other: otherDark,
    raceWalking: raceWalkingDark,
    rollerSkating: rollerSkatingDark,
    running: runningDark,
    trail: trailDark,
    walking: walkingDark,
  },
};
