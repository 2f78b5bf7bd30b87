import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { Procedure } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import type { ValueMerger, Versions } from './difference';

/** A derived state counts as null, because neither side set it. */
export function mergeProcedures(
  drafts: Versions<ServiceDraft>,
  { mergeValue }: ValueMerger,
  getLabel: (procedure: Procedure) => string,
): Procedure[] {
  const procedures = [...drafts.office.procedures, ...drafts.local.procedures];

  return uniqBy(procedures, ({ code }) => code).map((procedure) => {
    const { code } = procedure;
    const subject = getLabel(procedure);
    const versions = mapValues(drafts, (draft) =>
      draft.procedures.find((item) => item.code === code),
    );
    const state = mergeValue(
      { field: `procedures.${code}.state`, kind: 'procedureState', subject },
      mapValues(versions, (item) => (item?.isStateSetByUser ? item.state : null)),
    );
    const note = mergeValue(
      { field: `procedures.${code}.note`, kind: 'text', subject },
      mapValues(versions, (item) => item?.note ?? ''),
    );
    return {
      ...procedure,
      state: state ?? procedure.state,
      isStateSetByUser: state !== null,
      note,
    };
  });
}
