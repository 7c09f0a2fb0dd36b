import type pg from 'pg';

/** Refuses a database that has held demo accounts and fake purchases, and marks any other. */
export async function claimProductionDatabase(pool: pg.Pool): Promise<void> {
  if (await hasRow(pool, "select from pg_namespace where nspname = 'dev'")) {
    throw new Error(
      'The development server has used the database at DATABASE_URL. Choose another database for production.',
    );
  }
  await pool.query('insert into production_marker values (true) on conflict do nothing');
}

/** Also works before the first migration. */
export async function isProductionDatabase(pool: pg.Pool): Promise<boolean> {
  return (
    (await hasRow(pool, "select where to_regclass('production_marker') is not null")) &&
    hasRow(pool, 'select from production_marker')
  );
}

async function hasRow(pool: pg.Pool, statement: string): Promise<boolean> {
  return (await pool.query(statement)).rows.length > 0;
}
