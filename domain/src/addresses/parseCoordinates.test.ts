import {parseCoordinates} from './parseCoordinates';

test.each([
  '47.25, -1.5',
  ' 47.25 -1.5 ',
  '47,25 -1,5',
  '47,25, -1,5',
  '47,25;-1,5',
  '(47.25, −1.5)',
  '47.25° N, 1.5° W',
  '47,25N 1,5O',
  '47°15\'00.0"N 1°30\'00.0"W',
  '47° 15′ N, 1° 30′ O',
  'geo:47.25,-1.5?z=15',
  'https://maps.apple.com/?ll=47.25%2C-1.5',
  'https://www.google.com/maps/@47.25,-1.5,15z',
  'https://www.google.com/maps/place/Parc/@47.3,-1.6,15z/data=!3d47.25!4d-1.5',
  'https://www.openstreetmap.org/#map=15/47.25/-1.5',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({lat: 47.25, lon: -1.5});
});

test.each(['12 rue des Lilas', '74 000', '12, 14 rue Royale', '12,14 rue Royale', '45.9', ''])(
  'returns null for "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
