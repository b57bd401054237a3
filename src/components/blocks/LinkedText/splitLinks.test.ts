import {splitLinks} from './splitLinks';

test('links an address without a scheme over https', () => {
  expect(splitLinks('Route: example.org/trace.')).toEqual([
    {text: 'Route: ', url: null},
    {text: 'example.org/trace', url: 'https://example.org/trace'},
    {text: '.', url: null},
  ]);
});

test.each(['ftp://example.org/trace', 'nora@example.org', 'tel:0639981234'])(
  'does not link %s',
  (text) => {
    expect(splitLinks(text)).toEqual([{text, url: null}]);
  },
);
