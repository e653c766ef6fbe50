import { parsePosition } from './parsePosition';

test.each([
  '-33.5, -70.75',
  '-33.5,-70.75',
  '-33,5, -70,75',
  '-33,5;-70,75',
  '33.5° S, 70.75° W',
  '70.75 W 33.5 S',
  `33°30'00.0"S 70°45'00.0"W`,
])('parses %s', text => {
  expect(parsePosition(text)).toEqual({ lat: -33.5, lng: -70.75 });
});

test.each(['', '48,13', '48.2', '48.2, 11.4, 512.3', '678100.5, 5341000.5', 'Main Street 4'])(
  'refuses "%s"',
  text => {
    expect(parsePosition(text)).toBeNull();
  },
);
