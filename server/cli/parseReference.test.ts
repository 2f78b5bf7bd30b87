import { expect, it } from 'vitest';
import { parseReference } from './parseReference';

it.each([
  '2027-0014',
  '2027-14',
  '2027/14',
  ' 2027–0014.',
  '20270014',
  '14/2027',
  'n. 14 del 2027',
])('reads %j', (text) => {
  expect(parseReference(text)).toEqual([2027, 14]);
});

it.each(['', '14', '2027', '27-14', '14/1/2027'])('returns null for %j', (text) => {
  expect(parseReference(text)).toBeNull();
});
