import type {Point} from './point';

export interface Region {
  /** INSEE region code. */
  code: string;
  name: string;
  centre: Point;
  isOverseas: boolean;
}

export const REGIONS: Region[] = [
  {code: '11', name: 'Île-de-France', centre: {lat: 48.7, lon: 2.5}, isOverseas: false},
  {code: '24', name: 'Centre-Val de Loire', centre: {lat: 47.3, lon: 1.6}, isOverseas: false},
  {code: '27', name: 'Bourgogne-Franche-Comté', centre: {lat: 47.2, lon: 4.9}, isOverseas: false},
  {code: '28', name: 'Normandie', centre: {lat: 49.1, lon: 0}, isOverseas: false},
  {code: '32', name: 'Hauts-de-France', centre: {lat: 50.1, lon: 2.8}, isOverseas: false},
  {code: '44', name: 'Grand Est', centre: {lat: 48.7, lon: 5.7}, isOverseas: false},
  {code: '52', name: 'Pays de la Loire', centre: {lat: 47.3, lon: -0.9}, isOverseas: false},
  {code: '53', name: 'Bretagne', centre: {lat: 48.2, lon: -2.9}, isOverseas: false},
  {code: '75', name: 'Nouvelle-Aquitaine', centre: {lat: 45.2, lon: 0.2}, isOverseas: false},
  {code: '76', name: 'Occitanie', centre: {lat: 43.7, lon: 2.1}, isOverseas: false},
  {code: '84', name: 'Auvergne-Rhône-Alpes', centre: {lat: 45.5, lon: 4.5}, isOverseas: false},
  {
    code: '93',
    name: 'Provence-Alpes-Côte d’Azur',
    centre: {lat: 43.95, lon: 6.05},
    isOverseas: false,
  },
  {code: '94', name: 'Corse', centre: {lat: 42.15, lon: 9.1}, isOverseas: false},
  {code: '01', name: 'Guadeloupe', centre: {lat: 16.2, lon: -61.5}, isOverseas: true},
  {code: '02', name: 'Martinique', centre: {lat: 14.65, lon: -61}, isOverseas: true},
  {code: '03', name: 'Guyane', centre: {lat: 4.4, lon: -53.1}, isOverseas: true},
  {code: '04', name: 'La Réunion', centre: {lat: -21.13, lon: 55.53}, isOverseas: true},
  {code: '06', name: 'Mayotte', centre: {lat: -12.82, lon: 45.15}, isOverseas: true},
];
