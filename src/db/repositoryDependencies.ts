import type { Clock } from '@/device/clock';
import type { Cryptography } from '@/device/cryptography';
import type { Database } from './database';

export interface RepositoryDependencies {
  database: Database;
  clock: Clock;
  cryptography: Pick<Cryptography, 'createUuid'>;
}
