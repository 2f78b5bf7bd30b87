import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { type Database, openDatabase } from '@/db/database';
import { createServiceRepository } from '@/db/serviceRepository';
import { evaluateDraft } from '@/intake/draft/evaluateDraft';
import { createSendWorker } from '@/sync/sendWorker';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { FIXTURE_NOW, fixtureRuleSet, signaturePng } from '../support/fixtures/serviceFixtures';
import { listOfficeMedia, listOfficeVersions } from '../support/sync/officeRecords';
import { it } from './syncTest';

const DUMP_HOME_ID = '5d0c8e0a-6f0b-4c53-9a51-0d7d3c1f2b64';
const dump = readFileSync(join(__dirname, 'databaseVersion1.sql'), 'utf8');

async function openVersion1Database(homeId = DUMP_HOME_ID) {
  const connection = openNodeSqlConnection(':memory:');
  await connection.exec(dump.replaceAll(DUMP_HOME_ID, homeId));
  await connection.exec('PRAGMA foreign_keys = ON');
  return openDatabase(connection);
}

function describeSchema(database: Database) {
  return database.read((sql) =>
    sql.all(
      `SELECT item.name, field.name AS fieldName, field.type
       FROM sqlite_master AS item LEFT JOIN pragma_table_info(item.name) AS field
       ORDER BY item.name, field.name`,
    ),
  );
}

it('sends a service that was queued in format version 1', async ({ server, home, phone }) => {
  const database = await openVersion1Database(home.id);
  const worker = createSendWorker({ ...phone.device, database, api: phone.app.api });

  await worker.run({ skipBackoff: true });

  expect(await listOfficeVersions(server, home.id)).toMatchObject([
    { deceasedName: 'Rosa Bellini' },
  ]);
  expect(await listOfficeMedia(server, home.id)).toMatchObject([
    { bytes: Buffer.from(signaturePng) },
  ]);
  expect(await createServiceRepository({ ...phone.device, database }).listUnsent()).toEqual([]);
});

it('reads a draft of format version 1 as complete and valid', async ({ phone }) => {
  const services = createServiceRepository({
    ...phone.device,
    database: await openVersion1Database(),
  });
  const [{ localId }] = await services.listUnsent();
  const { draft } = (await services.loadService(localId))!;

  const evaluation = evaluateDraft(draft!, {
    ruleSet: fixtureRuleSet,
    now: FIXTURE_NOW,
    baseContent: null,
  });

  expect(evaluation).toMatchObject({
    issues: [],
    content: { deceased: { birthDate: '1931-03-14' } },
  });
});

it('gives an upgraded database the schema of a new one', async () => {
  const newDatabase = await openDatabase(openNodeSqlConnection(':memory:'));

  expect(await describeSchema(await openVersion1Database())).toEqual(
    await describeSchema(newDatabase),
  );
});
