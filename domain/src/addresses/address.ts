import {z} from 'zod';

import {pointSchema} from '../geo/point';
import {LIMITS} from '../limits';
import {createOptionalSchema, createTextSchema} from '../validation/fieldSchemas';

/** `area` is a neighbourhood or arrondissement; `estimated` is a commune located by its postcode. */
export const precisionSchema = z.enum(['exact', 'street', 'area', 'commune', 'estimated']);
export type Precision = z.infer<typeof precisionSchema>;

export interface AddressResult {
  label: string;
  street?: string;
  commune: string;
  /** Tells namesakes apart, for example "74000 · Haute-Savoie". */
  context?: string;
  lat: number;
  lon: number;
  precision: Precision;
}

export const addressSearchInputSchema = z.strictObject({
  query: createTextSchema(LIMITS.addressQueryMaxLength, 'query_too_long'),
  referencePoint: createOptionalSchema(pointSchema),
});

export function isApproximate(precision: Precision): boolean {
  return precision !== 'exact' && precision !== 'street';
}

/** An area, never a street address. */
export function getAreaLabel({precision, label, commune}: AddressResult): string {
  return precision === 'area' ? label : commune;
}
