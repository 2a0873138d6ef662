import { sql } from 'kysely';

import type { Context } from '../../src/platform/context';

/** Bookkeeping that a read or a refusal may change. */
const UNWATCHED = ['search_changes'];

const WATCH = `
  create schema rewind;
  create table rewind.touched (name text);
  create table rewind.tables as
    select table_name::text as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name <> all ('{${UNWATCHED.join()}}')
    group by table_name;

  create function rewind.touch() returns trigger language plpgsql as $$ begin
    insert into rewind.touched values (tg_table_name);
    return null;
  end $$;

  do $$ declare t record; begin
    for t in select * from rewind.tables loop
      execute format('create table rewind.%I as table public.%1$I', t.name);
      execute format('create trigger rewind after insert or update or delete on public.%I
        for each row execute function rewind.touch()', t.name);
    end loop;
  end $$;

  create function rewind.undo() returns setof text language plpgsql as $$ declare t record; begin
    set local session_replication_role = replica;
    for t in select * from rewind.tables where name in (table rewind.touched) loop
      execute format('delete from public.%I', t.name);
      execute format('insert into public.%I (%s) overriding system value select %2$s from rewind.%1$I',
        t.name, t.columns);
      return next t.name;
    end loop;
    delete from rewind.touched;
  end $$`;

/** Puts the database back as it was when it was marked, and names the tables that had been written to. */
export type Rewind = () => Promise<string[]>;

export const markDatabase = async ({ db }: Context): Promise<Rewind> => {
  await sql.raw(WATCH).execute(db);
  return async () => {
    const { rows } = await sql<{ undo: string }>`select * from rewind.undo()`.execute(db);
    return rows.map(({ undo }) => undo);
  };
};
