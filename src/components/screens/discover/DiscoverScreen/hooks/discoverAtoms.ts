import {filtersSchema, NO_FILTERS} from '@sillage/domain/discover/filters';
import {RADII_KM} from '@sillage/domain/geo/areaKeys';
import {pointSchema} from '@sillage/domain/geo/point';
import {z} from 'zod';
import {createStoredAtom} from '@/state/storedValues';

const namedPointSchema = z.object({label: z.string(), point: pointSchema});
export type NamedPoint = z.infer<typeof namedPointSchema>;

/** `device` and `home` fall back to each other. A point chosen on the map has no label. */
const originSchema = z.union([
  z.enum(['device', 'home']),
  z.object({label: z.string().nullable(), point: pointSchema}),
]);
export type Origin = z.infer<typeof originSchema>;

const scopeSchema = z.union([z.enum(['circle', 'france']), z.object({regionCode: z.string()})]);

export const originAtom = createStoredAtom('member.discover.origin', originSchema, 'device');
export const scopeAtom = createStoredAtom('member.discover.scope', scopeSchema, 'circle');
export const radiusAtom = createStoredAtom('member.discover.radius', z.literal(RADII_KM), 10);
export const filtersAtom = createStoredAtom('member.discover.filters', filtersSchema, NO_FILTERS);
export const recentAreasAtom = createStoredAtom(
  'member.discover.recentAreas',
  z.array(namedPointSchema),
  [],
);

export const isLocationOfferAnsweredAtom = createStoredAtom(
  'member.discover.isLocationOfferAnswered',
  z.boolean(),
  false,
);
