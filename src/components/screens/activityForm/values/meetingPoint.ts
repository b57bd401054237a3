import type {AddressResult} from '@sillage/domain/addresses/address';
import {parseCoordinates} from '@sillage/domain/addresses/parseCoordinates';
import {getDistanceKm, type Point, toPoint} from '@sillage/domain/geo/point';
import type {MeetingPointValues} from './ActivityFormValues';

const ADJUSTMENT_MAX_DISTANCE_KM = 5;

export function buildSearchedPoint(result: AddressResult): MeetingPointValues {
  const {lat, lon, label, commune, precision} = result;
  return {
    meetLat: lat,
    meetLon: lon,
    meetLabel: parseCoordinates(label) ? commune : label,
    meetPrecision: precision,
    meetCommune: commune,
  };
}

/** A short move adjusts the previous point, so it keeps a label that says more than the commune. */
export function buildPinnedPoint(
  point: Point,
  commune: string,
  previous: MeetingPointValues,
): MeetingPointValues {
  const previousPoint = toPoint(previous.meetLat, previous.meetLon);
  const isAdjustment =
    previousPoint !== null && getDistanceKm(previousPoint, point) <= ADJUSTMENT_MAX_DISTANCE_KM;
  const hasCustomLabel = !['', previous.meetCommune].includes(previous.meetLabel.trim());
  return {
    meetLat: point.lat,
    meetLon: point.lon,
    meetLabel: isAdjustment && hasCustomLabel ? previous.meetLabel : commune,
    meetPrecision: 'exact',
    meetCommune: commune,
  };
}
