import {
  getAutofillValues,
  readTaxCodeDetails,
  type TaxCodeDetails,
} from '@/intake/autofill/taxCodeAutofill';
import type { FieldPath } from '@/shared/model/fields';
import type { PersonRole } from '@/shared/model/serviceContent';
import type { DraftState, DraftStore } from './draftState';

/** Keeps `taxCodeDetails` current, and fills the empty fields whenever a valid code is entered. */
export function watchTaxCode(store: DraftStore, person: PersonRole): void {
  const selectTaxCode = (state: DraftState): string => state.evaluation.content[person].taxCode;

  function setDetails(details: TaxCodeDetails | null): void {
    const { taxCodeDetails } = store.getState();
    store.setState({ taxCodeDetails: { ...taxCodeDetails, [person]: details } });
  }

  function fillEmptyFields(details: TaxCodeDetails): void {
    const values = getAutofillValues(store.getState().draft.fields, person, details);
    store.actions.setFields(values);
    store.setState(({ autofilledFields }) => ({
      autofilledFields: [...autofilledFields, ...(Object.keys(values) as FieldPath[])],
    }));
  }

  async function loadDetails({ shouldFill }: { shouldFill: boolean }): Promise<void> {
    const state = store.getState();
    const taxCode = selectTaxCode(state);
    const details = await readTaxCodeDetails(taxCode, person, state.currentDate);
    if (!details || selectTaxCode(store.getState()) !== taxCode) return;
    setDetails(details);
    if (shouldFill) fillEmptyFields(details);
  }

  // Opening a draft must not change it.
  void loadDetails({ shouldFill: false });
  store.subscribe((state, previousState) => {
    if (selectTaxCode(state) === selectTaxCode(previousState)) return;
    setDetails(null);
    void loadDetails({ shouldFill: true });
  });
}
