use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::ChangeRange;
use crate::model::{Draw, Timestamp};

/// Writes the draws that are new or newly undone, and returns their ids.
pub async fn upsert_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    changed_at: Timestamp,
    rows: &[Draw],
) -> sqlx::Result<Vec<Uuid>> {
    if rows.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        r#"INSERT INTO draws AS stored (
               user_id, changed_at,
               id, record_id, mode, filter_snapshot, drawn_at, sequence, undone, device
           )
           SELECT $1, $2, incoming.*
           FROM jsonb_to_recordset($3) AS incoming (
               id uuid, "recordId" uuid, mode text, "filterSnapshot" jsonb, "drawnAt" timestamptz,
               sequence bigint, undone boolean, device text
           )
           ON CONFLICT (user_id, id) DO UPDATE SET changed_at = excluded.changed_at, undone = true
           WHERE excluded.undone AND NOT stored.undone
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
) -> sqlx::Result<Vec<Draw>> {
    sqlx::query_as!(
        Draw,
        r#"SELECT id, record_id, mode AS "mode: _", filter_snapshot AS "filter_snapshot: _",
                  drawn_at AS "drawn_at: _", sequence, undone, device AS "device: _"
           FROM draws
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
) -> sqlx::Result<Vec<Draw>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Draw,
        r#"SELECT id, record_id, mode AS "mode: _", filter_snapshot AS "filter_snapshot: _",
                  drawn_at AS "drawn_at: _", sequence, undone, device AS "device: _"
           FROM draws
           WHERE user_id = $1 AND id = ANY($2)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}
