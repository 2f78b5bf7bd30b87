import { expect, it } from 'vitest';
import { validateService } from '@/shared/rules/validateService';
import { createSampleServices } from './sampleServices';

it.each(['2027-01-07T23:00:00Z', '2027-03-29T10:00:00Z', '2027-10-31T22:59:00Z'])(
  'has no issue but the absent relative when seeded at %s',
  (instant) => {
    const now = new Date(instant);

    const issues = createSampleServices(now).flatMap(({ content, home }) =>
      validateService(content, home.ruleSet, now),
    );

    expect(issues).toMatchObject([{ code: 'relatives_unsigned', severity: 'warning' }]);
  },
);
