import {isSportId, type SportId} from '@sillage/domain/sports/sports';
import type {IconName} from '@/components/blocks/Icon/Icon';
import type {ColorToken} from './colors';

interface SportAppearance {
  icon: IconName;
  color: ColorToken;
}

const SPORT_APPEARANCES: Record<SportId, SportAppearance> = {
  running: {icon: 'run-fast', color: 'run'},
  jogging: {icon: 'run', color: 'run'},
  trail: {icon: 'terrain', color: 'trail'},
  extremeTrail: {icon: 'summit', color: 'trail'},
  walking: {icon: 'walk', color: 'walk'},
  hiking: {icon: 'hiking', color: 'walk'},
  raceWalking: {icon: 'shoe-sneaker', color: 'walk'},
  cycling: {icon: 'bike', color: 'bike'},
  mountainBiking: {icon: 'bike-fast', color: 'mountainBike'},
  rollerSkating: {icon: 'rollerblade', color: 'skate'},
};

export function getSportAppearance(sport: string): SportAppearance {
  return isSportId(sport) ? SPORT_APPEARANCES[sport] : {icon: 'star-four-points', color: 'other'};
}
