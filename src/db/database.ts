import { limitAsync } from 'es-toolkit/promise';
import type { SqlConnection } from '@/device/sqlDriver';
import type { Unsubscribe } from '@/device/unsubscribe';
import { migrateDatabase, migrationScripts } from './migrations';
import { createSql, runInTransaction, type Sql } from './sql';

/** The group of tables that a write changes. */
type ChangeTopic = 'services' | 'uploads' | 'accessLog' | 'officeCopies' | 'cache';

/**
 * One connection that runs one operation at a time, in call order. An operation must not call
 * `read` or `write`: it would wait for itself.
 */
export interface Database {
  read<Result>(operation: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, and calls the listeners of `topic` after the commit. */
  write<Result>(topic: ChangeTopic, operation: (sql: Sql) => Promise<Result>): Promise<Result>;
  subscribe(topic: ChangeTopic, listener: () => void): Unsubscribe;
  /** Closes the connection after the operations that are already waiting. */
  close(): Promise<void>;
}

/** Migrates `connection` and takes it over. It is closed when the migration fails. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const sql = createSql(connection);
  try {
    await migrateDatabase(sql, migrationScripts);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const runExclusively = limitAsync(<Result>(operation: () => Promise<Result>) => operation(), 1);
  const subscriptions = new Set<{ topic: ChangeTopic; listener: () => void }>();

  return {
    read: (operation) => runExclusively(() => operation(sql)),

    async write(topic, operation) {
      const result = await runExclusively(() => runInTransaction(sql, operation));
      for (const subscription of subscriptions) {
        if (subscription.topic === topic) subscription.listener();
      }
      return result;
    },

    subscribe(topic, listener) {
      const subscription = { topic, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    close: () => runExclusively(() => connection.close()),
  };
}
