import { openConnection } from './connection.js';
import type { Tables } from './rows.js';

/**
 * Empties and refills each table in one transaction, which zeroes its pages and those of its
 * indexes. secure_delete misses the copies of a row that page rebalancing leaves in unused space,
 * and VACUUM would rewrite every message too.
 */
export async function rewriteTables(filename: string, tables: (keyof Tables)[]): Promise<void> {
  // Without foreign keys and policy triggers, DELETE clears whole pages and cascades to nothing.
  const knex = openConnection(filename, (connection) => {
    connection.pragma('foreign_keys=OFF');
  });
  try {
    await knex.transaction(async (trx) => {
      for (const table of tables) {
        await trx.raw('CREATE TEMP TABLE copied_rows AS SELECT * FROM ??', [table]);
        await trx.raw('DELETE FROM ??', [table]);
        await trx.raw('INSERT INTO ?? SELECT * FROM copied_rows', [table]);
        await trx.raw('DROP TABLE copied_rows');
      }
    });
  } finally {
    await knex.destroy();
  }
}
