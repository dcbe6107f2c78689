/** Migration n takes the schema from version n to n + 1. A released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    artist TEXT NOT NULL,
    title TEXT NOT NULL,
    year INTEGER,
    genres TEXT NOT NULL,
    format TEXT NOT NULL,
    speed INTEGER,
    label TEXT,
    catalog_no TEXT,
    barcode TEXT,
    notes TEXT,
    source_id TEXT,
    source TEXT NOT NULL,
    cover_url TEXT,
    custom_cover_hash TEXT,
    favorite INTEGER NOT NULL,
    imported_play_count INTEGER NOT NULL,
    imported_last_played_at TEXT,
    excluded_until TEXT,
    deleted_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    rejection_reason TEXT
  ) STRICT;
  CREATE INDEX records_pending ON records (rejection_reason) WHERE is_pending = 1;

  -- No foreign key: sync can deliver a draw before its record, and a draw outlives a purge.
  CREATE TABLE draws (
    id TEXT PRIMARY KEY NOT NULL,
    record_id TEXT NOT NULL,
    mode TEXT NOT NULL,
    filter_snapshot TEXT NOT NULL,
    drawn_at TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    undone INTEGER NOT NULL,
    device TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    rejection_reason TEXT
  ) STRICT;
  CREATE INDEX draws_by_sequence ON draws (sequence, id);
  CREATE INDEX draws_by_time ON draws (drawn_at, sequence, id);
  CREATE INDEX draws_by_record ON draws (record_id, undone, drawn_at);
  CREATE INDEX draws_pending ON draws (rejection_reason) WHERE is_pending = 1;

  CREATE TABLE duplicate_groups (
    id TEXT PRIMARY KEY NOT NULL,
    record_ids TEXT NOT NULL,
    status TEXT NOT NULL,
    resolved_at TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    rejection_reason TEXT
  ) STRICT;

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    owner_user_id TEXT,
    last_pulled_at TEXT
  ) STRICT;
  INSERT INTO sync_state (id) VALUES (1);
  `,
];
