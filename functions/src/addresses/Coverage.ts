import path from 'node:path';

import type {Point} from '@sillage/domain/geo/point';

import {readJsonFile} from './data/readJsonFile';

type Position = [lon: number, lat: number];

/** France's land and coastal waters. */
export class Coverage {
  private readonly edges: [Position, Position][];

  constructor(dataDirectory: string) {
    const rings = readJsonFile<Position[][]>(path.join(dataDirectory, 'coverage.json'));
    this.edges = rings.flatMap((ring) =>
      ring.map((start, index): [Position, Position] => [start, ring[index + 1] ?? start]),
    );
  }

  /** Even-odd rule: a ray cast eastwards from an inner point crosses an odd number of edges. */
  containsPoint(point: Point): boolean {
    const crossedEdges = this.edges.filter(
      ([[startLon, startLat], [endLon, endLat]]) =>
        startLat > point.lat !== endLat > point.lat &&
        point.lon < startLon + ((endLon - startLon) * (point.lat - startLat)) / (endLat - startLat),
    );
    return crossedEdges.length % 2 === 1;
  }
}
