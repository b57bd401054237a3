import type {ColorScheme} from '@/theme/colors';

const lightPalette = {
  land: '#F3F1EA',
  foreignLand: '#E7E6E1',
  water: '#BFDCE8',
  river: '#A9D0E1',
  urban: '#E6DFD0',
  hills: '#E3EDD6',
  mountains: '#CFE2C2',
  summits: '#F4F6F1',
  shade: '#3E5C43',
  road: '#FFFFFF',
  roadCasing: '#D9D5C7',
  railway: '#B9B8AF',
  border: '#A3A79F',
  label: '#3B443E',
  minorLabel: '#566159',
  labelHalo: '#F7F6F0',
  station: '#3D6485',
  position: '#1A73E8',
  markerOutline: '#FFFFFF',
};

export type MapPalette = typeof lightPalette;

const darkPalette: MapPalette = {
  land: '#1F2924',
  foreignLand: '#151B18',
  water: '#163C50',
  river: '#204B61',
  urban: '#2B322D',
  hills: '#203127',
  mountains: '#223A2B',
  summits: '#3A4A41',
  shade: '#000000',
  road: '#414E47',
  roadCasing: '#161D19',
  railway: '#4A554F',
  border: '#59665E',
  label: '#DCE3DD',
  minorLabel: '#A3B0A8',
  labelHalo: '#141C18',
  station: '#8FB4D3',
  position: '#6AB0FF',
  markerOutline: '#0E1512',
};

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: lightPalette,
  dark: darkPalette,
};
