CREATE TABLE records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    kind text NOT NULL,
    artist text NOT NULL,
    title text NOT NULL,
    year integer,
    genres text[] NOT NULL,
    format text NOT NULL,
    speed smallint,
    label text,
    catalog_no text,
    barcode text,
    notes text,
    source_id text,
    source text NOT NULL,
    cover_url text,
    custom_cover_hash text,
    favorite boolean NOT NULL,
    imported_play_count integer NOT NULL,
    imported_last_played_at timestamptz,
    excluded_until timestamptz,
    deleted_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    -- The purge counts from here, because deleted_at comes from a device's clock.
    deletion_received_at timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX records_by_change ON records (user_id, changed_at);
CREATE INDEX records_by_cover ON records (user_id, custom_cover_hash)
    WHERE custom_cover_hash IS NOT NULL;
CREATE INDEX records_by_deletion ON records (deletion_received_at)
    WHERE deletion_received_at IS NOT NULL;

CREATE TABLE tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX tombstones_by_change ON tombstones (user_id, changed_at);

CREATE TABLE draws (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    -- No foreign key: a draw can arrive before its record, and outlives the record's purge.
    record_id uuid NOT NULL,
    mode text NOT NULL,
    filter_snapshot jsonb NOT NULL,
    drawn_at timestamptz NOT NULL,
    sequence bigint NOT NULL,
    undone boolean NOT NULL,
    device text NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX draws_by_change ON draws (user_id, changed_at);

CREATE TABLE duplicate_groups (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    record_ids uuid[] NOT NULL,
    status text NOT NULL,
    resolved_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX duplicate_groups_by_change ON duplicate_groups (user_id, changed_at);
