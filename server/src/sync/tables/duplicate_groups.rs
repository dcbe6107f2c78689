use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::ChangeRange;
use crate::model::{DuplicateGroup, Timestamp};

/// Writes the rows that are new or have a strictly later `resolved_at`, and returns their ids.
pub async fn upsert_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    changed_at: Timestamp,
    rows: &[DuplicateGroup],
) -> sqlx::Result<Vec<Uuid>> {
    if rows.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        r#"INSERT INTO duplicate_groups AS stored (
               user_id, changed_at, id, record_ids, status, resolved_at
           )
           SELECT $1, $2, incoming.*
           FROM jsonb_to_recordset($3) AS incoming (
               id uuid, "recordIds" uuid[], status text, "resolvedAt" timestamptz
           )
           ON CONFLICT (user_id, id) DO UPDATE SET
               changed_at = excluded.changed_at, record_ids = excluded.record_ids,
               status = excluded.status, resolved_at = excluded.resolved_at
           WHERE excluded.resolved_at > stored.resolved_at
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
) -> sqlx::Result<Vec<DuplicateGroup>> {
    sqlx::query_as!(
        DuplicateGroup,
        r#"SELECT id, record_ids, status AS "status: _", resolved_at AS "resolved_at: _"
           FROM duplicate_groups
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
) -> sqlx::Result<Vec<DuplicateGroup>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        DuplicateGroup,
        r#"SELECT id, record_ids, status AS "status: _", resolved_at AS "resolved_at: _"
           FROM duplicate_groups
           WHERE user_id = $1 AND id = ANY($2)"#,
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}
