import { union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';
import { listRemainingErrors } from '@/db/draftChanges';
import type { StoredService } from '@/db/serviceRecord';
import { getAutofillResetValues } from '@/intake/autofill/taxCodeAutofill';
import { evaluateDraft } from '@/intake/draft/evaluateDraft';
import {
  assignFields,
  deleteFamilyMember,
  updateProcedure,
  upsertFamilyMember,
  upsertSignature,
} from '@/intake/editing/draftEdits';
import { findStatementError } from '@/intake/form/draftIssues';
import { getMessageStep, listStepsPassed } from '@/intake/form/stepProgress';
import type { Procedure } from '@/shared/model/serviceContent';
import type { DraftFields, ServiceDraft } from '@/shared/model/serviceDraft';
import { type WizardStep, wizardSteps } from '@/shared/model/steps';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { toWallTime } from '@/shared/time/zonedTime';
import type { DraftDependencies } from './draftDependencies';
import { createDraftPersistence } from './draftPersistence';
import type { DraftActions, DraftState, DraftStore } from './draftState';
import { watchTaxCode } from './watchTaxCode';

export type ServiceWithDraft = StoredService & { draft: ServiceDraft };

/** Creates the store of one open draft. `service` is `draft` or `to_correct`. */
export function createDraftStore(
  service: ServiceWithDraft,
  initialRuleSet: RuleSet,
  dependencies: DraftDependencies,
): DraftStore {
  const { localId, homeId, remoteId, baseContent, status, currentStep, formHistory } = service;
  const hasConflict = service.conflictRemoteId !== null;
  const wasSubmitted = baseContent !== null || service.errors.length > 0;

  function deriveState(
    draft: ServiceDraft,
    ruleSet: RuleSet,
  ): Pick<DraftState, 'draft' | 'ruleSet' | 'evaluation' | 'currentDate'> {
    const now = dependencies.clock.now();
    return {
      draft,
      ruleSet,
      evaluation: evaluateDraft(draft, { ruleSet, baseContent, now }),
      currentDate: toWallTime(now, ruleSet.timeZone).date,
    };
  }

  const store = createStore<DraftState>(() => ({
    localId,
    homeId,
    remoteId,
    baseContent,
    status,
    ...deriveState(service.draft, initialRuleSet),
    // The only message of a conflict is "Changed at office", which has its own banner.
    officeErrors: hasConflict ? [] : service.errors,
    hasConflict,
    saveState: 'saved',
    step: currentStep,
    visitedSteps: wasSubmitted ? wizardSteps : (formHistory?.visitedSteps ?? []),
    requestedField: null,
    taxCodeDetails: { principal: null, deceased: null },
    autofilledFields: formHistory?.autofilledFields ?? [],
  }));
  const persistence = createDraftPersistence(store, dependencies);

  function editDraft(applyEdit: (draft: ServiceDraft) => ServiceDraft): void {
    const { draft: previousDraft, ruleSet, officeErrors } = store.getState();
    const draft = applyEdit(previousDraft);
    if (persistence.isLocked() || isEqual(draft, previousDraft)) return;
    persistence.markChanged();
    store.setState({
      ...deriveState(draft, ruleSet),
      officeErrors: listRemainingErrors(officeErrors, previousDraft, draft),
    });
  }

  function setFields(changes: Partial<DraftFields>): void {
    const { draft, autofilledFields } = store.getState();
    const values = {
      ...getAutofillResetValues(draft.fields, changes, autofilledFields),
      ...changes,
    };
    editDraft(() => assignFields(draft, values));
    store.setState({ autofilledFields: autofilledFields.filter((path) => !(path in values)) });
  }

  function editProcedure(code: string, changes: Partial<Procedure>): void {
    const { procedures } = store.getState().evaluation.content;
    const procedure = procedures.find((item) => item.code === code);
    if (procedure) editDraft((draft) => updateProcedure(draft, procedure, changes));
  }

  function goToStep(nextStep: WizardStep): void {
    const { step, visitedSteps } = store.getState();
    if (nextStep === step || persistence.isLocked()) return;
    store.setState({
      step: nextStep,
      visitedSteps: union(visitedSteps, listStepsPassed(step, nextStep)),
      requestedField: null,
    });
    persistence.markChanged();
    void persistence.actions.flushChanges();
  }

  function openField(field: string): void {
    const { content, issues } = store.getState().evaluation;
    const statementError = field.startsWith('signatures.') && findStatementError(issues);
    if (statementError) return openField(statementError.field);

    const step = getMessageStep(content, field);
    goToStep(step);
    store.setState(({ visitedSteps }) => ({
      requestedField: field,
      visitedSteps: union(visitedSteps, [step]),
    }));
  }

  const actions: DraftActions = {
    ...persistence.actions,
    setFields,
    setProcedureState: (code, state) => editProcedure(code, { state, isStateSetByUser: true }),
    setProcedureNote: (code, note) => editProcedure(code, { note }),
    saveFamilyMember: (member) => editDraft((draft) => upsertFamilyMember(draft, member)),
    removeFamilyMember: (memberId) => editDraft((draft) => deleteFamilyMember(draft, memberId)),
    addSignature: (signature, pngBytes) => {
      persistence.addMedia(signature.id, pngBytes);
      editDraft((draft) => upsertSignature(draft, signature));
    },
    setPhoto: (photo, jpegBytes) => {
      persistence.addMedia(photo.id, jpegBytes);
      editDraft((draft) => ({ ...draft, photo }));
    },
    removePhoto: () => editDraft((draft) => ({ ...draft, photo: null })),
    goToStep,
    openField,
    clearRequestedField: () => store.setState({ requestedField: null }),
    reevaluateDraft: (ruleSet) => store.setState(({ draft }) => deriveState(draft, ruleSet)),
  };

  const draftStore = { ...store, actions };
  watchTaxCode(draftStore, 'principal');
  watchTaxCode(draftStore, 'deceased');
  return draftStore;
}
