import type { Database as SqliteConnection } from 'better-sqlite3';
import type { Knex } from 'knex';
import type { Identity } from './row-policies.js';
import type { Tables, Views } from './rows.js';

export type Query<Row extends object> = Knex.QueryBuilder<Row, Row[]>;
type Columns<Name extends keyof Tables> = Partial<Tables[Name]>;

export interface Transaction {
  /** Reads through a policy view, which holds only what the current user may see. */
  from<Name extends keyof Views>(view: Name): Query<Views[Name]>;
  /** Reads from an SQL subquery over the policy views. */
  fromSubquery<Row extends object>(sql: string, bindings: Knex.Value[]): Query<Row>;
  insert<Name extends keyof Tables>(table: Name, row: Columns<Name>): Promise<void>;
  /** Inserts key and values as one row, or updates the values of the row that has this key. */
  upsert<Name extends keyof Tables>(
    table: Name,
    key: Columns<Name>,
    values: Columns<Name>,
  ): Promise<void>;
  /** Resolves to the number of updated rows. */
  update<Name extends keyof Tables>(
    table: Name,
    where: Columns<Name>,
    changes: Columns<Name>,
  ): Promise<number>;
  /** Resolves to the number of deleted rows. */
  delete<Name extends keyof Tables>(table: Name, where: Columns<Name>): Promise<number>;
  /** Suspends the row policies for the duration of callback. */
  runAsSystem<T>(callback: (system: SystemTransaction) => Promise<T>): Promise<T>;
}

export interface SystemTransaction extends Transaction {
  /** Reads or writes the table itself, with the rows of every user. */
  table<Name extends keyof Tables>(table: Name): Query<Tables[Name]>;
}

export function createTransaction(
  knex: Knex,
  connection: SqliteConnection,
  identity: Identity,
): Transaction {
  function createQuery<Row extends object>(source: string | Knex.Raw): Query<Row> {
    if (!connection.inTransaction) throw new Error('trx was used after its transaction ended');
    return knex<Row, Row[]>(source).connection(connection);
  }
  const queryTable = <Row extends object>(table: string) =>
    createQuery<Row>(table).withSchema('main');

  const trx: Transaction = {
    from: createQuery,
    fromSubquery: (sql, bindings) => createQuery(knex.raw(`(${sql})`, bindings)),
    async insert(table, row) {
      await queryTable(table).insert(row);
    },
    async upsert(table, key, values) {
      await queryTable(table)
        .insert({ ...key, ...values })
        .onConflict(Object.keys(key))
        .merge(Object.keys(values));
    },
    update: (table, where, changes) => queryTable(table).where(where).update(changes),
    delete: (table, where) => queryTable(table).where(where).delete(),
    async runAsSystem(callback) {
      const wasSystem = identity.isSystem;
      identity.isSystem = true;
      try {
        return await callback({
          ...trx,
          table: queryTable,
        });
      } finally {
        identity.isSystem = wasSystem;
      }
    },
  };
  return trx;
}
