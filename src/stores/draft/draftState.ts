import type { StoreApi } from 'zustand/vanilla';
import type { TaxCodeDetails } from '@/intake/autofill/taxCodeAutofill';
import type { SaveState } from '@/intake/autosave/createAutosave';
import type { DraftEvaluation } from '@/intake/draft/evaluateDraft';
import type { Photo } from '@/shared/model/media';
import type { ProcedureState } from '@/shared/model/options';
import type { FamilyMember, PersonRole, ServiceContent } from '@/shared/model/serviceContent';
import type { DraftFields, FormHistory, ServiceDraft } from '@/shared/model/serviceDraft';
import type { Signature } from '@/shared/model/signature';
import type { ServiceStatus } from '@/shared/model/status';
import type { WizardStep } from '@/shared/model/steps';
import type { ValidationError } from '@/shared/model/validationError';
import type { RuleSet } from '@/shared/rules/ruleSet';

export interface DraftState extends FormHistory {
  localId: string;
  homeId: string;
  /** Set, with `baseContent`, on an edit draft. */
  remoteId: string | null;
  baseContent: ServiceContent | null;
  status: ServiceStatus;
  draft: ServiceDraft;
  ruleSet: RuleSet;
  evaluation: DraftEvaluation;
  /** Today, in the funeral home's time zone. */
  currentDate: string;
  /** The office's messages whose fields have not changed since. */
  officeErrors: ValidationError[];
  /** True after "Changed at office". */
  hasConflict: boolean;
  saveState: SaveState;
  step: WizardStep;
  /** The field that `openField` named, until it is in view or its sheet or pad is closed. */
  requestedField: string | null;
  /** What each person's tax code says, while it is valid. */
  taxCodeDetails: Record<PersonRole, TaxCodeDetails | null>;
}

/** An edit applies at once and is saved by autosave. It is ignored after Send or a close. */
export interface DraftActions {
  setFields: (values: Partial<DraftFields>) => void;
  setProcedureState: (code: string, state: ProcedureState) => void;
  setProcedureNote: (code: string, note: string) => void;
  /** Adds `member`, or replaces the member with the same id. */
  saveFamilyMember: (member: FamilyMember) => void;
  /** Also removes the member's signature. */
  removeFamilyMember: (memberId: string) => void;
  /** Replaces the signer's previous signature. */
  addSignature: (signature: Signature, pngBytes: Uint8Array) => void;
  setPhoto: (photo: Photo, jpegBytes: Uint8Array) => void;
  removePhoto: () => void;
  /** Returns null for an image that only the office holds. */
  readMedia: (mediaId: string) => Promise<Uint8Array | null>;
  goToStep: (step: WizardStep) => void;
  /**
   * Goes to the step of `field`, which then scrolls into view and takes the focus. For a signature
   * whose statement has a blank, it opens the missing answer instead.
   */
  openField: (field: string) => void;
  clearRequestedField: () => void;
  /** Checks the draft again, at the current time and against `ruleSet`. */
  reevaluateDraft: (ruleSet: RuleSet) => void;
  /** Writes pending changes now. Returns whether everything is saved. */
  flushChanges: () => Promise<boolean>;
  /** Queues the service. Returns false when it has an error or cannot be saved. */
  sendDraft: () => Promise<boolean>;
  /** Returns false when the database refuses the write. */
  deleteDraft: () => Promise<boolean>;
  /** Saves for the last time. A draft with nothing entered or changed is deleted. */
  closeDraft: () => Promise<void>;
}

export type DraftStore = StoreApi<DraftState> & { actions: DraftActions };
