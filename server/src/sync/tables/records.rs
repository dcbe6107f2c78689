use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::ChangeRange;
use crate::model::{Timestamp, VinylRecord};

/// Writes the rows that are new or have a strictly later `updated_at`, and returns their ids.
pub async fn upsert_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    changed_at: Timestamp,
    rows: &[VinylRecord],
) -> sqlx::Result<Vec<Uuid>> {
    if rows.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        r#"INSERT INTO records AS stored (
               user_id, changed_at, deletion_received_at,
               id, kind, artist, title, year, genres, format, speed, label, catalog_no, barcode,
               notes, source_id, source, cover_url, custom_cover_hash, favorite,
               imported_play_count, imported_last_played_at, excluded_until, deleted_at,
               created_at, updated_at
           )
           SELECT $1, $2, CASE WHEN "deletedAt" IS NOT NULL THEN now() END, incoming.*
           FROM jsonb_to_recordset($3) AS incoming (
               id uuid, kind text, artist text, title text, year integer, genres text[],
               format text, speed smallint, label text, "catalogNo" text, barcode text,
               notes text, "sourceId" text, source text, "coverUrl" text, "customCoverHash" text,
               favorite boolean, "importedPlayCount" integer, "importedLastPlayedAt" timestamptz,
               "excludedUntil" timestamptz, "deletedAt" timestamptz, "createdAt" timestamptz,
               "updatedAt" timestamptz
           )
           ON CONFLICT (user_id, id) DO UPDATE SET
               changed_at = excluded.changed_at,
               deletion_received_at = CASE
                   WHEN excluded.deleted_at = stored.deleted_at THEN stored.deletion_received_at
                   ELSE excluded.deletion_received_at
               END,
               kind = excluded.kind, artist = excluded.artist, title = excluded.title,
               year = excluded.year, genres = excluded.genres, format = excluded.format,
               speed = excluded.speed, label = excluded.label, catalog_no = excluded.catalog_no,
               barcode = excluded.barcode, notes = excluded.notes, source_id = excluded.source_id,
               source = excluded.source, cover_url = excluded.cover_url,
               custom_cover_hash = excluded.custom_cover_hash, favorite = excluded.favorite,
               imported_play_count = excluded.imported_play_count,
               imported_last_played_at = excluded.imported_last_played_at,
               excluded_until = excluded.excluded_until, deleted_at = excluded.deleted_at,
               created_at = excluded.created_at, updated_at = excluded.updated_at
           WHERE excluded.updated_at > stored.updated_at
           RETURNING id"#,
        user_id,
        changed_at as _,
        Json(rows) as _,
    )
    .fetch_all(connection)
    .await
}

pub async fn select_changed(
    connection: &mut PgConnection,
    user_id: Uuid,
    range: ChangeRange,
) -> sqlx::Result<Vec<VinylRecord>> {
    sqlx::query_as!(
        VinylRecord,
        r#"SELECT id, kind AS "kind: _", artist, title, year, genres, format AS "format: _",
                  speed AS "speed: _", label, catalog_no, barcode, notes, source_id,
                  source AS "source: _", cover_url, custom_cover_hash, favorite,
                  imported_play_count, imported_last_played_at AS "imported_last_played_at: _",
                  excluded_until AS "excluded_until: _", deleted_at AS "deleted_at: _",
                  created_at AS "created_at: _", updated_at AS "updated_at: _"
           FROM records
           WHERE user_id = $1 AND changed_at > $2 AND changed_at <= $3
           ORDER BY changed_at"#,
        user_id,
        range.after as _,
        range.until as _,
    )
    .fetch_all(connection)
    .await
}

pub async fn select_by_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<VinylRecord>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        VinylRecord,
        r#"SELECT id, kind AS "kind: _", artist, title, year, genres, format AS "format: _",
                  speed AS "speed: _", label, catalog_no, barcode, notes, source_id,
                  source AS "source: _", cover_url, custom_cover_hash, favorite,
                  imported_play_count, imported_last_played_at AS "imported_last_played_at: _",
                  excluded_until AS "excluded_until: _", deleted_at AS "deleted_at: _",
                  created_at AS "created_at: _", updated_at AS "updated_at: _"
           FROM records
           WHERE user_id = $1 AND id = ANY($2)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}
