import type {Point} from './point';
import type {Bounds} from './territories';

export interface Region {
  /** INSEE region code. */
  code: string;
  name: string;
  centre: Point;
  /** Holds the centre of each of its communes. */
  bounds: Bounds;
  isOverseas: boolean;
}

export const REGIONS: Region[] = [
  {
    code: '11',
    name: 'Île-de-France',
    centre: {lat: 48.7, lon: 2.5},
    bounds: {west: 1.4, south: 48.1, east: 3.6, north: 49.3},
    isOverseas: false,
  },
  {
    code: '24',
    name: 'Centre-Val de Loire',
    centre: {lat: 47.3, lon: 1.6},
    bounds: {west: 0, south: 46.3, east: 3.1, north: 49},
    isOverseas: false,
  },
  {
    code: '27',
    name: 'Bourgogne-Franche-Comté',
    centre: {lat: 47.2, lon: 4.9},
    bounds: {west: 2.8, south: 46.1, east: 7.2, north: 48.4},
    isOverseas: false,
  },
  {
    code: '28',
    name: 'Normandie',
    centre: {lat: 49.1, lon: 0},
    bounds: {west: -1.9, south: 48.1, east: 1.9, north: 50.1},
    isOverseas: false,
  },
  {
    code: '32',
    name: 'Hauts-de-France',
    centre: {lat: 50.1, lon: 2.8},
    bounds: {west: 1.3, south: 48.8, east: 4.3, north: 51.2},
    isOverseas: false,
  },
  {
    code: '44',
    name: 'Grand Est',
    centre: {lat: 48.7, lon: 5.7},
    bounds: {west: 3.3, south: 47.4, east: 8.3, north: 50.2},
    isOverseas: false,
  },
  {
    code: '52',
    name: 'Pays de la Loire',
    centre: {lat: 47.3, lon: -0.9},
    bounds: {west: -2.6, south: 46.2, east: 0.9, north: 48.6},
    isOverseas: false,
  },
  {
    code: '53',
    name: 'Bretagne',
    centre: {lat: 48.2, lon: -2.9},
    bounds: {west: -5.2, south: 47.2, east: -1, north: 48.9},
    isOverseas: false,
  },
  {
    code: '75',
    name: 'Nouvelle-Aquitaine',
    centre: {lat: 45.2, lon: 0.2},
    bounds: {west: -1.9, south: 42.8, east: 2.6, north: 47.2},
    isOverseas: false,
  },
  {
    code: '76',
    name: 'Occitanie',
    centre: {lat: 43.7, lon: 2.1},
    bounds: {west: -0.4, south: 42.3, east: 4.9, north: 45.1},
    isOverseas: false,
  },
  {
    code: '84',
    name: 'Auvergne-Rhône-Alpes',
    centre: {lat: 45.5, lon: 4.5},
    bounds: {west: 2, south: 44.1, east: 7.1, north: 46.8},
    isOverseas: false,
  },
  {
    code: '93',
    name: 'Provence-Alpes-Côte d’Azur',
    centre: {lat: 43.95, lon: 6.05},
    bounds: {west: 4.3, south: 43, east: 7.7, north: 45.1},
    isOverseas: false,
  },
  {
    code: '94',
    name: 'Corse',
    centre: {lat: 42.15, lon: 9.1},
    bounds: {west: 8.5, south: 41.3, east: 9.6, north: 43.1},
    isOverseas: false,
  },
  {
    code: '01',
    name: 'Guadeloupe',
    centre: {lat: 16.2, lon: -61.5},
    bounds: {west: -61.9, south: 15.8, east: -61, north: 16.6},
    isOverseas: true,
  },
  {
    code: '02',
    name: 'Martinique',
    centre: {lat: 14.65, lon: -61},
    bounds: {west: -61.3, south: 14.4, east: -60.8, north: 15},
    isOverseas: true,
  },
  {
    code: '03',
    name: 'Guyane',
    centre: {lat: 4.4, lon: -53.1},
    bounds: {west: -54.5, south: 3.1, east: -51.7, north: 5.7},
    isOverseas: true,
  },
  {
    code: '04',
    name: 'La Réunion',
    centre: {lat: -21.13, lon: 55.53},
    bounds: {west: 55.2, south: -21.5, east: 55.9, north: -20.8},
    isOverseas: true,
  },
  {
    code: '06',
    name: 'Mayotte',
    centre: {lat: -12.82, lon: 45.15},
    bounds: {west: 45, south: -13, east: 45.4, north: -12.6},
    isOverseas: true,
  },
];

export const MAINLAND_REGIONS = REGIONS.filter(({isOverseas}) => !isOverseas);
export const OVERSEAS_REGIONS = REGIONS.filter(({isOverseas}) => isOverseas);
