import type {Point} from './point';

export const MEETING_AREA_RADIUS_KM = 0.5;

const GRID_STEPS_PER_DEGREE = 200;

function snapToGrid(degrees: number): number {
  return Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
}

/** Snaps to a fixed grid: random offsets would average out across repeated activities. */
export function getMeetingAreaCentre(meetingPoint: Point): Point {
  return {lat: snapToGrid(meetingPoint.lat), lon: snapToGrid(meetingPoint.lon)};
}
