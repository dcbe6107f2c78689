CREATE TABLE covers (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hash text NOT NULL,
    content_type text NOT NULL,
    content bytea NOT NULL,
    -- Set by an upload and kept current by the cover job. Null while a record names the cover.
    unreferenced_since timestamptz DEFAULT now(),
    PRIMARY KEY (user_id, hash)
);
-- Images are compressed already.
ALTER TABLE covers ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE backups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_complete boolean NOT NULL DEFAULT false,
    byte_count bigint NOT NULL DEFAULT 0,
    started_at timestamptz NOT NULL DEFAULT now(),
    -- At most one complete backup and one upload in progress.
    UNIQUE (user_id, is_complete)
);

CREATE TABLE backup_chunks (
    backup_id uuid NOT NULL REFERENCES backups ON DELETE CASCADE,
    byte_offset bigint NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (backup_id, byte_offset)
);
