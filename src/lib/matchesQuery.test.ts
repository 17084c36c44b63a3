import {matchesQuery} from './matchesQuery';

test.each([
  ['Pokémon GO', ' pokemon  go ', true],
  ['Market\r\nday', 'market day', true],
  ['네이버', '네이', true],
  ['Chess', '', true],
  ['Chess', '.*', false],
])('matching %j against %j is %s', (text, query, expected) => {
  expect(matchesQuery(text, query)).toBe(expected);
});
