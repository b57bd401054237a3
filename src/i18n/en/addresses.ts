export const addresses = {
  placeholder: 'Town, postcode or address',
  hint: 'Search anywhere in France, stations included, or paste GPS coordinates.',
  approximate: 'Approximate',
  offline: 'Searching for a place needs a connection.',
  empty: {
    title: 'No place found',
    message: 'Check the spelling, or try the nearest town or its postcode.',
  },
};
