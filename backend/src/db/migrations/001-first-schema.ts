import { randomBytes } from 'node:crypto';

import { sql, type Migration } from 'kysely';

import type { Engine } from '../types';

const BY_ENGINE = {
  sqlite: {
    text: 'text',
    bigint: 'integer',
    clustered: 'without rowid',
    searchIndex: `
      create virtual table waybill_search using fts5 (
        tokens, content = '', contentless_delete = 1, detail = none, tokenize = 'ascii'
      );
      create table search_backlog (seq integer primary key, branch_id text not null, tokens text not null);
      create trigger index_search_backlog after insert on search_backlog
      when (select count(*) from search_backlog) >= 250 begin
        insert or replace into waybill_search (rowid, tokens) select seq, tokens from search_backlog order by seq; --
        delete from search_backlog; --
      end`,
  },
  postgres: {
    // Compared byte by byte, as SQLite and JavaScript do, whatever the database's locale.
    text: 'text collate "C"',
    bigint: 'bigint',
    clustered: '',
    searchIndex: `
      create table waybill_search (seq bigint primary key, tokens integer[] not null);
      create index waybill_search_tokens on waybill_search using gin (tokens) with (gin_pending_list_limit = 256)`,
  },
};

const schema = ({ text, bigint, clustered, searchIndex }: (typeof BY_ENGINE)[Engine]): string => `
  create table clock (last_tick ${bigint} not null);
  insert into clock values (0);
  create table secrets (name ${text} primary key, value ${text} not null);

  create table organizations (id ${text} primary key, name ${text} not null, print_header ${text} not null);
  create table cities (
    id ${text} primary key,
    org_id ${text} not null references organizations,
    code ${text} not null,
    name ${text} not null,
    unique (org_id, code)
  );
  create table branches (
    id ${text} primary key,
    org_id ${text} not null references organizations,
    code ${text} not null,
    name ${text} not null,
    city_id ${text} not null references cities,
    unique (org_id, code)
  );
  create table users (
    id ${text} primary key,
    email ${text} not null unique,
    name ${text} not null,
    password_hash ${text},
    disabled_at ${text}
  ) ${clustered};
  create table memberships (
    user_id ${text} not null references users,
    org_id ${text} not null references organizations,
    role ${text} not null,
    branch_ids ${text} not null,
    primary key (user_id, org_id)
  ) ${clustered};
  create table service_keys (
    id ${text} primary key,
    org_id ${text} not null references organizations,
    name ${text} not null,
    key_hash ${text} not null unique,
    created_at ${text} not null,
    revoked_at ${text}
  );

  create table sessions (
    id ${text} primary key,
    user_id ${text} not null references users,
    token_hash ${text} not null unique,
    previous_hash ${text} unique,
    expires_at ${text} not null
  ) ${clustered};
  create index sessions_by_user on sessions (user_id);
  create table sign_in_failures (email_hash ${text} not null, address ${text} not null, at ${text} not null);
  create index sign_in_failures_by_email on sign_in_failures (email_hash, address);
  create index sign_in_failures_by_address on sign_in_failures (address);
  create index sign_in_failures_by_age on sign_in_failures (at);
  create table idempotency_keys (
    user_id ${text} not null,
    key ${text} not null,
    request_hash ${text} not null,
    result ${text} not null,
    primary key (user_id, key)
  );

  create table parties (
    id ${text} primary key,
    org_id ${text} not null references organizations,
    type ${text} not null,
    name ${text} not null,
    contact ${text},
    phone ${text},
    city_id ${text} references cities,
    address ${text},
    deleted integer not null,
    updated_at ${text} not null,
    version integer not null
  );
  create index parties_by_change on parties (org_id, updated_at, id);

  create table waybills (
    seq ${bigint} primary key,
    id ${text} not null unique,
    org_id ${text} not null,
    branch_id ${text} not null references branches,
    status ${text} not null,
    number_key ${text},
    date ${text},
    day ${text},
    origin_city_id ${text},
    dest_city_id ${text},
    consignor_key ${text},
    settlement_method ${text} not null,
    total_cents ${bigint} not null,
    split_prepaid_cents ${bigint} not null,
    split_collect_cents ${bigint} not null,
    cod_cents ${bigint} not null,
    submitted_by ${text},
    updated_at ${text} not null,
    search_text ${text} not null,
    search_digits ${text} not null,
    document ${text} not null
  );
  -- Each index costs every save about a page of the journal, so add one only where no other can serve.
  create unique index waybills_by_number on waybills (org_id, number_key);
  create index waybills_by_status on waybills (branch_id, status, seq);
  -- Holds all that the day summary reads, because a day's rows lie scattered among those of other branches.
  create index waybills_by_day on waybills (
    branch_id, day, seq, status, submitted_by, settlement_method,
    total_cents, split_prepaid_cents, split_collect_cents, cod_cents
  );
  create index waybills_by_branch_change on waybills (branch_id, updated_at, id);
  create index waybills_by_change on waybills (org_id, updated_at, id);
  ${searchIndex};

  create table ledger_sums (
    waybill_seq ${bigint} not null,
    direction ${text} not null,
    counterparty ${text} not null,
    amount_cents ${bigint} not null,
    primary key (waybill_seq, direction, counterparty)
  ) ${clustered};
  create table history (
    waybill_seq ${bigint} not null,
    at ${text} not null,
    action ${text} not null,
    version integer not null,
    actor_id ${text},
    actor_name ${text} not null,
    changes ${text} not null,
    primary key (waybill_seq, at)
  ) ${clustered};

  create table number_counters (
    branch_id ${text} not null references branches,
    date ${text} not null,
    last_sequence integer not null,
    primary key (branch_id, date)
  );
  create table number_leases (
    branch_id ${text} not null references branches,
    last_date ${text} not null,
    block integer not null,
    first_date ${text} not null,
    installation_id ${text} not null,
    primary key (branch_id, last_date, block)
  )`;

/** A semicolon ends a statement only at the end of a line, which is why those inside a trigger are followed by `--`. */
export function firstSchema(engine: Engine): Migration {
  return {
    async up(db) {
      for (const statement of schema(BY_ENGINE[engine]).split(/;$/m)) await sql.raw(statement).execute(db);
      await sql`insert into secrets values ('signing', ${randomBytes(32).toString('base64url')})`.execute(db);
    },
  };
}
