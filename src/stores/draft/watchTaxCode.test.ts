import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createEmptyDraft } from '@/intake/draft/createDraft';
import { assignFields } from '@/intake/editing/draftEdits';
import type { DraftFields } from '@/shared/model/serviceDraft';
import { createDraftHarness, type DraftHarness } from '../../../test/support/createDraftHarness';
import type { DraftStore } from './draftState';

const WOMAN_1931_POLA = 'BLLRSO31C54G778E';
const MAN_1962_TRIESTE = 'FRRMRC62L02L424N';
const MAN_1924_OR_2024_ROMA = 'RSSMRA24A01H501K';

let harness: DraftHarness;
let store: DraftStore;

beforeEach(async () => {
  harness = await createDraftHarness();
  store = await harness.openNewDraft();
});
afterEach(() => harness.device.disposeDevice());

async function setFields(values: Partial<DraftFields>) {
  store.actions.setFields(values);
  await harness.device.clock.advance(0);
}

function getDeceasedDetails() {
  const { fields } = store.getState().draft;
  return [fields['deceased.sex'], fields['deceased.birthDate'], fields['deceased.birthPlace']];
}

describe('tax code autofill', () => {
  it.each([WOMAN_1931_POLA, 'bll rso 31c54 g778e '])(
    'fills sex, birth date and birth place from "%s"',
    async (taxCode) => {
      await setFields({ 'deceased.taxCode': taxCode });
      expect(getDeceasedDetails()).toEqual(['F', '14/03/1931', 'Pola']);
    },
  );

  it('never overwrites typed text, even an incomplete date', async () => {
    await setFields({ 'deceased.birthDate': '14/0', 'deceased.birthPlace': 'Pula' });
    await setFields({ 'deceased.taxCode': WOMAN_1931_POLA });
    expect(getDeceasedDetails()).toEqual(['F', '14/0', 'Pula']);
  });

  it('fills no birth date when both centuries are plausible', async () => {
    await setFields({ 'deceased.taxCode': MAN_1924_OR_2024_ROMA });
    expect(getDeceasedDetails()).toEqual(['M', '', 'Roma']);
  });

  it('takes the adult century for a principal', async () => {
    await setFields({ 'principal.taxCode': MAN_1924_OR_2024_ROMA });
    expect(store.getState().draft.fields['principal.birthDate']).toBe('01/01/1924');
  });

  it('replaces what it filled when the code is corrected', async () => {
    await setFields({ 'deceased.taxCode': MAN_1962_TRIESTE });
    await setFields({ 'deceased.taxCode': WOMAN_1931_POLA });
    expect(getDeceasedDetails()).toEqual(['F', '14/03/1931', 'Pola']);
  });

  it('replaces what it filled when the code is corrected after a reopen', async () => {
    await setFields({ 'deceased.taxCode': MAN_1962_TRIESTE });
    await store.actions.closeDraft();
    store = await harness.openDraft(store.getState().localId);
    await setFields({ 'deceased.taxCode': WOMAN_1931_POLA });
    expect(getDeceasedDetails()).toEqual(['F', '14/03/1931', 'Pola']);
  });

  it('keeps a filled field that the user has edited when the code is corrected', async () => {
    await setFields({ 'deceased.taxCode': MAN_1962_TRIESTE });
    await setFields({ 'deceased.birthPlace': 'Muggia' });
    await setFields({ 'deceased.taxCode': WOMAN_1931_POLA });
    expect(getDeceasedDetails()).toEqual(['F', '14/03/1931', 'Muggia']);
  });

  it.each([{ 'deceased.taxCode': '' }, { 'deceased.hasNoTaxCode': true }])(
    'empties what it filled after %j',
    async (values) => {
      await setFields({ 'deceased.taxCode': MAN_1962_TRIESTE });
      await setFields(values);
      expect(getDeceasedDetails()).toEqual([null, '', '']);
    },
  );

  it("keeps what it filled when the other person's code changes", async () => {
    await setFields({ 'deceased.taxCode': WOMAN_1931_POLA });
    await setFields({ 'principal.taxCode': MAN_1962_TRIESTE });
    expect(getDeceasedDetails()).toEqual(['F', '14/03/1931', 'Pola']);
  });

  it('ignores a lookup that finishes after the code has changed', async () => {
    store.actions.setFields({ 'deceased.taxCode': WOMAN_1931_POLA });
    await setFields({ 'deceased.taxCode': 'BLL' });
    expect(getDeceasedDetails()).toEqual([null, '', '']);
  });

  it('fills nothing when a draft is opened', async () => {
    store = await harness.openNewDraft(
      assignFields(createEmptyDraft(), { 'deceased.taxCode': WOMAN_1931_POLA }),
    );
    await harness.device.clock.advance(0);
    expect(getDeceasedDetails()).toEqual([null, '', '']);
  });
});
