import { describe, expect, it } from 'vitest';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { wizardSteps } from '@/shared/model/steps';
import {
  createSignedContent,
  createUnsignedContent,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { createDraftFromContent } from '../draft/createDraft';
import { evaluateDraft } from '../draft/evaluateDraft';
import { getMessageStep, getStepStatus } from './stepProgress';

function createVisitedState(content: ServiceContent) {
  const draft = createDraftFromContent(content, fixtureRuleSet.timeZone);
  const evaluation = evaluateDraft(draft, {
    ruleSet: fixtureRuleSet,
    now: FIXTURE_NOW,
    baseContent: null,
  });
  return { evaluation, officeErrors: [], visitedSteps: wizardSteps };
}

describe('getStepStatus', () => {
  it('is complete for a step whose only issue is a warning', () => {
    const content = createSignedContent({ 'deceased.idDoc.expiryDate': '2020-01-01' });
    expect(getStepStatus(createVisitedState(content), 'deceased')).toBe('complete');
  });

  it('is untouched for Summary until the principal signs', () => {
    expect(getStepStatus(createVisitedState(createUnsignedContent()), 'summary')).toBe('untouched');
  });

  it("is in error for Summary once the principal's signature is outdated", () => {
    const content = createSignedContent();
    content.deceased.lastName = 'Zorzi';
    expect(getStepStatus(createVisitedState(content), 'summary')).toBe('error');
  });
});

describe('getMessageStep', () => {
  it.each([
    ['funeral.cemetery', 'funeral'],
    ['photo', 'deceased'],
    ['procedures.burial_permit.note', 'procedures'],
    ['funeral.crematorium', 'summary'],
    ['deceased.idDoc.source', 'summary'],
    ['deceased.religion', 'summary'],
    ['service', 'summary'],
  ])('shows a message about %s of a burial on %s', (field, expectedStep) => {
    expect(getMessageStep(createSignedContent(), field)).toBe(expectedStep);
  });
});
