import { createDraftFromContent, createEmptyDraft } from '@/intake/draft/createDraft';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { WizardStep } from '@/shared/model/steps';
import type { UserRuntime } from '@/startup/userRuntime';
import { createSignedContent, fixtureRuleSet, signaturePng } from '../fixtures/serviceFixtures';

export interface DraftSeed {
  /** A valid, signed service by default. Each of its signatures is stored as `signaturePng`. */
  content?: ServiceContent;
  step?: WizardStep;
  /** The user's first home by default. */
  homeId?: string;
}

/** Stores a draft and resolves to its `localId`. */
export async function seedDraft(
  { services, session }: UserRuntime,
  {
    content = createSignedContent(),
    step = 'summary',
    homeId = session.store.getState().user.homeIds[0]!,
  }: DraftSeed = {},
) {
  const localId = await services.createDraft(homeId, createEmptyDraft());
  await services.saveDraft(localId, {
    draft: createDraftFromContent(content, fixtureRuleSet.timeZone),
    currentStep: step,
    newMedia: content.signatures.map(({ id }) => ({ id, kind: 'signature', bytes: signaturePng })),
  });
  return localId;
}

/** Stores a service in To send, without starting the worker, and resolves to its `localId`. */
export async function seedQueuedService(userRuntime: UserRuntime, seed: DraftSeed = {}) {
  const { content = createSignedContent() } = seed;
  const localId = await seedDraft(userRuntime, { ...seed, content });
  await userRuntime.services.queueForSending(localId, { content, ruleOutcomes: [] });
  return localId;
}
