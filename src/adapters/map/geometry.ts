import {KM_PER_LATITUDE_DEGREE, type Point, toRadians} from '@sillage/domain/geo/point';
import type {Bounds} from '@sillage/domain/geo/territories';
import {range} from 'es-toolkit';

const CIRCLE_SEGMENT_COUNT = 96;

export function toLngLat({lat, lon}: Point): [number, number] {
  return [lon, lat];
}

export function toLngLatBounds({
  west,
  south,
  east,
  north,
}: Bounds): [number, number, number, number] {
  return [west, south, east, north];
}

function getDegreeSpan(centre: Point, distanceKm: number): Point {
  const lat = distanceKm / KM_PER_LATITUDE_DEGREE;
  return {lat, lon: lat / Math.cos(toRadians(centre.lat))};
}

export function getCircleBounds(centre: Point, radiusKm: number): Bounds {
  const span = getDegreeSpan(centre, radiusKm);
  return {
    west: centre.lon - span.lon,
    south: centre.lat - span.lat,
    east: centre.lon + span.lon,
    north: centre.lat + span.lat,
  };
}

/** A closed ring: the last point repeats the first, as GeoJSON requires. */
export function getCircleRing(centre: Point, radiusKm: number): Point[] {
  const span = getDegreeSpan(centre, radiusKm);
  return [...range(CIRCLE_SEGMENT_COUNT), 0].map((index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return {
      lat: centre.lat + span.lat * Math.sin(angle),
      lon: centre.lon + span.lon * Math.cos(angle),
    };
  });
}
