import { describe, expect, it } from 'vitest';
import { parseTimeInput } from './parseTimeInput';

describe('parseTimeInput', () => {
  it.each([
    '09:30',
    '9:30',
    '9.30',
    '9,30',
    '0930',
    '930',
    '9 30',
    ' 9h30 ',
    'ore 9.30',
    'alle ore 9 e 30',
    'h. 9.30',
    '09:30:00',
    '９：３０',
    '9:30\u202FAM',
  ])('parses %j', (text) => {
    expect(parseTimeInput(text)).toBe('09:30');
  });

  it.each([
    ['15', '15:00'],
    ['alle 9', '09:00'],
    ['15h', '15:00'],
    ['0', '00:00'],
    ['3 pm', '15:00'],
    ['12 am', '00:00'],
    ['12:05 p.m.', '12:05'],
  ])('parses %j as %s', (text, expectedTime) => {
    expect(parseTimeInput(text)).toBe(expectedTime);
  });

  it.each(['', '24:00', '9:60', '9.3', '13 pm', '11.01.27', 'noon'])(
    'returns null for %j',
    (text) => {
      expect(parseTimeInput(text)).toBeNull();
    },
  );
});
