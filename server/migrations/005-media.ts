import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  // No reference cascades: a row must outlive its files, or the files could not be found.
  await knex.schema.createTable('media', (table) => {
    table.text('path').primary().notNullable();
    table.text('uploader_id').notNullable().references('users.id').index();
    table.text('building_id').references('buildings.id').index();
    table.text('post_id').references('posts.id').index();
    table.text('message_id').references('messages.id').index();
    table.integer('position').notNullable().defaultTo(0);
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.text('color').notNullable();
    table.text('created_at').notNullable();
    table.text('attached_at');
    table.text('deleted_at');
    // Partial, or the planner would use them for "deleted_at IS NULL" and scan every photo.
    table.index('created_at', 'media_unattached', { predicate: knex.whereNull('attached_at') });
    table.index('deleted_at', 'media_deleted', { predicate: knex.whereNotNull('deleted_at') });
  });
  await knex.raw('ALTER TABLE messages ADD COLUMN photo_path text');
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw('ALTER TABLE messages DROP COLUMN photo_path');
  await knex.schema.dropTable('media');
}
