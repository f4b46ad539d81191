import type { Knex } from 'knex';
import { foldWords } from '../src/search-text.js';

const POST_COLUMNS = {
  kind: "text NOT NULL DEFAULT 'post'",
  search_text: "text NOT NULL DEFAULT ''",
  pinned_at: 'text',
  resolved_at: 'text',
  comments_closed_at: 'text',
};

function addPostReference(table: Knex.CreateTableBuilder) {
  return table.text('post_id').notNullable().references('posts.id').onDelete('CASCADE');
}

export async function up(knex: Knex): Promise<void> {
  for (const [name, definition] of Object.entries(POST_COLUMNS)) {
    await knex.raw(`ALTER TABLE posts ADD COLUMN ${name} ${definition}`);
  }
  for (const { id, text } of await knex<{ id: string; text: string }>('posts').select(
    'id',
    'text',
  )) {
    await knex('posts')
      .where({ id })
      .update({ search_text: foldWords(text).join(' ') });
  }
  await knex.raw(
    'CREATE INDEX posts_pinned ON posts (building_id, pinned_at) WHERE pinned_at IS NOT NULL',
  );

  await knex.raw('CREATE INDEX posts_by_kind ON posts (building_id, kind)');

  await knex.schema.createTable('comments', (table) => {
    table.increments('sequence');
    table.text('id').notNullable().unique();
    addPostReference(table);
    table.text('author_id').notNullable().references('users.id').index();
    table.text('text').notNullable();
    table.text('created_at').notNullable();
    table.text('deleted_at');
    table.index(['post_id', 'deleted_at']);
  });

  await knex.schema.createTable('reactions', (table) => {
    addPostReference(table);
    table.text('user_id').notNullable().references('users.id').index();
    table.text('created_at').notNullable();
    table.primary(['post_id', 'user_id']);
  });

  await knex.schema.createTable('events', (table) => {
    addPostReference(table).primary();
    table.text('title').notNullable();
    table.text('starts_at').notNullable().index();
    table.text('ends_at');
    table.text('location');
    table.integer('revision').notNullable().defaultTo(0);
    table.text('cancelled_at');
    table.text('reminded_at');
  });

  await knex.schema.createTable('rsvps', (table) => {
    addPostReference(table);
    table.text('user_id').notNullable().references('users.id').index();
    table.enum('status', ['going', 'declined']).notNullable();
    table.primary(['post_id', 'user_id']);
  });

  await knex.schema.createTable('polls', (table) => {
    addPostReference(table).primary();
    table.text('closes_at');
  });

  await knex.schema.createTable('poll_options', (table) => {
    addPostReference(table);
    table.integer('option_index').notNullable();
    table.text('label').notNullable();
    table.primary(['post_id', 'option_index']);
  });

  await knex.schema.createTable('votes', (table) => {
    addPostReference(table);
    table.text('user_id').references('users.id').index();
    table.integer('option_index').notNullable();
    table.unique(['post_id', 'user_id']);
  });

  await knex.schema.createTable('info_entries', (table) => {
    table.increments('sequence');
    table.text('id').notNullable().unique();
    table.text('building_id').notNullable().references('buildings.id').onDelete('CASCADE').index();
    table.text('title').notNullable();
    table.text('text').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  const tables = [
    'info_entries',
    'votes',
    'poll_options',
    'polls',
    'rsvps',
    'events',
    'reactions',
    'comments',
  ];
  for (const table of tables) await knex.schema.dropTable(table);
  await knex.raw('DROP INDEX posts_pinned');
  await knex.raw('DROP INDEX posts_by_kind');
  for (const name of Object.keys(POST_COLUMNS))
    await knex.raw(`ALTER TABLE posts DROP COLUMN ${name}`);
}
