import { expect, it } from 'vitest';
import { type FieldPath, getFieldValue, isFieldPath } from '@/shared/model/fields';
import { createSignedContent } from '../../test/support/fixtures/serviceFixtures';
import { applyChanges } from './applyChanges';
import { listContentRows } from './listContentRows';

const TIME_ZONE = 'Europe/Rome';
const FUNERAL_INSTANT = '2027-01-11T14:30:00.000Z';
const content = createSignedContent({ 'funeral.burialType': 'earth' });

it.each<[FieldPath, string, unknown]>([
  ['funeral.dateTime', '11/1/2027 15.30', FUNERAL_INSTANT],
  ['funeral.dateTime', '2027-01-11T15:30', FUNERAL_INSTANT],
  ['funeral.dateTime', '11012027 1530', FUNERAL_INSTANT],
  ['funeral.dateTime', '11 gennaio 2027 alle ore 15:30', FUNERAL_INSTANT],
  ['funeral.dateTime', 'January 11, 2027, 3:30 pm', FUNERAL_INSTANT],
  ['deceased.birthDate', '1.3.1931', '1931-03-01'],
  ['principal.birthDate', '', null],
  ['principal.phone', '0039 340.000 0002', '+393400000002'],
  ['principal.relationship', 'Civil partner', 'civil_partner'],
  ['funeral.disposition', 'CREMAZIONE', 'cremation'],
  ['principal.isNearestRelative', 'Sì', true],
  ['death.place', ' Stanza  A=1 ', 'Stanza A=1'],
])('reads %s=%s', (path, text, expectedValue) => {
  const changed = applyChanges(content, [`${path}=${text}`], TIME_ZONE);

  expect(getFieldValue(changed, path)).toBe(expectedValue);
});

it.each([
  ['funeral.dateTime=11/1/2027', 'Add the time'],
  ['funeral.dateTime=11/1/27 15:30', 'four-digit year'],
  ['funeral.dateTime=2027-01-11T15:30Z', 'Enter a time'],
  ['funeral.dateTime=28/3/2027 02:30', 'the clocks go forward'],
  ['deceased.birthDate=30/2/1931', "This date doesn't exist"],
  ['funeral.disposition=other', 'Must be one of: burial, cremation'],
  ['funeral.crematorium=Muggia', 'rules this field out'],
  ['funeral.time=15:30', 'Unknown field: field=funeral.time'],
  ['15:30', 'Expected FIELD=VALUE'],
])('refuses %s', (change, expectedMessage) => {
  expect(() => applyChanges(content, [change], TIME_ZONE)).toThrow(expectedMessage);
});

it('clears a field that the change rules out', () => {
  expect(
    applyChanges(content, ['funeral.disposition=cremation'], TIME_ZONE).funeral.burialType,
  ).toBeNull();
});

it("marks a procedure's state as set by the user", () => {
  const { procedures } = applyChanges(content, ['procedures.burial_permit=Fatto'], TIME_ZONE);

  expect(procedures.find(({ code }) => code === 'burial_permit')).toMatchObject({
    state: 'done',
    isStateSetByUser: true,
  });
});

it('reads every field back as "service show" prints it', () => {
  const changes = listContentRows(content, TIME_ZONE)
    .filter(([name]) => isFieldPath(name!))
    .map((row) => row.join('='));

  expect(applyChanges(content, changes, TIME_ZONE)).toEqual(content);
});
