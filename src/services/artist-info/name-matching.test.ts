import { isPlaceholderName, isSameName, selectNamesake } from './name-matching';

test.each([
  ['Sigur Rós', 'sigur ros'],
  ['AC/DC', 'AC-DC'],
  ['The Beatles', 'Beatles, The'],
  ['Simon & Garfunkel', 'Simon and Garfunkel'],
  ['坂本龍一', '坂本 龍一'],
])('matches %s with %s', (firstName, secondName) => {
  expect(isSameName(firstName, secondName)).toBe(true);
});

test.each([
  ['Low', 'Low Roar'],
  ['!!!', '+/-'],
  ['坂本龍一', '久石譲'],
])('does not match %s with %s', (firstName, secondName) => {
  expect(isSameName(firstName, secondName)).toBe(false);
});

test.each(['Unknown Artist', 'various artists', 'V.A.', 'Artistes divers'])(
  'treats %s as a placeholder',
  (name) => {
    expect(isPlaceholderName(name)).toBe(true);
  },
);

test('wraps from the last namesake to the first', () => {
  expect(selectNamesake(['1', '2'], { afterSourceId: '2' })).toBe('1');
});

test('has no next namesake for a unique name', () => {
  expect(selectNamesake(['1'], { afterSourceId: '1' })).toBeNull();
});
