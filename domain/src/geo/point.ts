import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from '../validation/fieldSchemas';

export const pointSchema = z.object({lat: latitudeSchema, lon: longitudeSchema});
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function toPoint(lat: number | null, lon: number | null): Point | null {
  return lat === null || lon === null ? null : {lat, lon};
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
