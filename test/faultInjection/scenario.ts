import fc from 'fast-check';

const requestFaultNames = [
  'lostRequest',
  'lostResponse',
  'serverError',
  'serverErrorAfterCommit',
  'captivePortal',
  'truncatedBody',
  'expiredToken',
  'expiredUploads',
  'restartAfterCommit',
] as const;
export type RequestFaultName = (typeof requestFaultNames)[number];

const visitArbitrary = fc.record({
  signerCount: fc.integer({ min: 1, max: 3 }),
  hasPhoto: fc.boolean(),
  /** Once the service is sent, the user edits it and sends it again. */
  hasEdit: fc.boolean(),
});

/** A fault is injected after `skipCount` requests or SQL statements of one sync. */
const faultArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constantFrom(...requestFaultNames),
      route: fc.constantFrom('POST /services', 'PUT /media', 'POST /'),
      skipCount: fc.nat(1),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      name: fc.constantFrom('restart' as const, 'diskFull' as const),
      skipCount: fc.nat(100),
    }),
  },
);

/** A round queues one more service and then syncs under one fault. */
const roundArbitrary = fc.record({
  visit: visitArbitrary,
  /** What happens before the sync, to each service that allows it. */
  event: fc.constantFrom('officeEdit', 'reopen', 'open'),
  fault: faultArbitrary,
});

const scenarioArbitrary = fc.array(roundArbitrary, { minLength: 2, maxLength: 5 });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Visit = ValueOf<typeof visitArbitrary>;
export type Fault = ValueOf<typeof faultArbitrary>;
export type Scenario = ValueOf<typeof scenarioArbitrary>;

export function generateScenarios(seed: number, runCount: number): Scenario[] {
  return fc.sample(scenarioArbitrary, { seed, numRuns: runCount, unbiased: true });
}
