import type { Configuration } from './configuration';
import type { Database } from './db/database';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Everything that a server instance depends on. All of its state is in `database`. */
export interface ServerContext {
  database: Database;
  configuration: Configuration;
  clock: Clock;
}
