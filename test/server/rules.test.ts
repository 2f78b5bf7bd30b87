import { describe, expect } from 'vitest';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import type { TestHome } from '../support/server/testHome';

async function getRules({ operator }: TestHome) {
  return (await operator.sendRequest({ url: '/rules' })).json();
}

describe('GET /rules', () => {
  test('returns a published rule set to its home only', async ({ server, home, otherHome }) => {
    const ruleSet = { ...fixtureRuleSet, language: 'en' };

    await publishRuleSet(server.database, home.id, ruleSet);

    expect(await getRules(home)).toEqual(ruleSet);
    expect(await getRules(otherHome)).toEqual(fixtureRuleSet);
  });

  test('is unchanged by an invalid rule set', async ({ server, home }) => {
    const ruleSet = { ...fixtureRuleSet, timeZone: 'Trieste' };

    await expect(publishRuleSet(server.database, home.id, ruleSet)).rejects.toThrow('timeZone');

    expect(await getRules(home)).toEqual(fixtureRuleSet);
  });
});
