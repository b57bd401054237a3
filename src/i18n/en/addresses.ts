export const addresses = {
  placeholder: 'Town, postcode or address',
  hint: 'Search anywhere in France, stations included, or paste GPS coordinates.',
  approximate: 'Approximate',
  offline: 'Searching for a place needs a connection.',
  outsideCoverage: 'This point is outside France',
  pin: {
    map: 'Map, with the pin at its centre',
    hint: 'Move the map to place the pin.',
    noPoint: 'Zoom in on your spot',
    searching: 'Finding the town…',
    confirm: 'Use this point',
  },
  empty: {
    title: 'No place found',
    message: 'Check the spelling, or try the nearest town or its postcode.',
  },
};
