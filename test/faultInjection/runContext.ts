import type { FieldValues } from '../support/fixtures/serviceFixtures';
import type { createTestClock } from '../support/server/testClock';
import type { TestServer } from '../support/server/testServer';
import type { RecordedService } from '../support/sync/recordedService';
import type { TestPhone } from '../support/sync/testPhone';

/** One run has a home and a phone of its own, on a server that all runs share. */
export interface RunContext {
  server: TestServer;
  serverClock: ReturnType<typeof createTestClock>;
  homeId: string;
  phone: TestPhone;
  /** The name of each fault that was injected. */
  injectedFaults: string[];
}

/** What the user and the office have done to a service, kept apart from both databases. */
export interface TrackedService {
  localId: string;
  /** Everything that the user has entered. */
  recording: RecordedService;
  officeFields: FieldValues;
  isEditPending: boolean;
  /** How many versions the user meant to create. */
  sendCount: number;
  openCount: number;
}
