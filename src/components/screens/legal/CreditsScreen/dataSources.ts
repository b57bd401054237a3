/** A null `licence` means public domain. Keep in step with the ATTRIBUTION.md files. */
export const DATA_SOURCES = [
  {
    content: 'communes',
    name: 'Etalab, INSEE, La Poste',
    licence: 'Licence Ouverte 2.0',
    url: 'https://github.com/datagouv/decoupage-administratif',
  },
  {
    content: 'streets',
    name: 'Base Adresse Nationale',
    licence: 'Licence Ouverte 2.0',
    url: 'https://adresse.data.gouv.fr',
  },
  {content: 'towns', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org'},
  {
    content: 'villages',
    name: 'GeoLite data created by MaxMind',
    licence: 'CC BY-SA 3.0',
    url: 'https://www.maxmind.com',
  },
  {
    content: 'stations',
    name: 'Trainline',
    licence: 'ODbL 1.0',
    url: 'https://github.com/trainline-eu/stations',
  },
  {
    content: 'water',
    name: 'GSHHG, Paul Wessel & Walter H. F. Smith',
    licence: 'LGPL 3.0',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
  },
  {content: 'roads', name: 'Natural Earth', licence: null, url: 'https://www.naturalearthdata.com'},
  {content: 'relief', name: 'NASA SRTM, KDE Marble', licence: null, url: 'https://marble.kde.org'},
  {
    content: 'typeface',
    name: 'Plus Jakarta Sans',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
  {
    content: 'icons',
    name: 'Material Design Icons, Pictogrammers',
    licence: 'Apache 2.0',
    url: 'https://pictogrammers.com',
  },
] as const;
