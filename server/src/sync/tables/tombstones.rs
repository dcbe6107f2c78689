use sqlx::PgConnection;
use uuid::Uuid;

use super::ChangeRange;

pub async fn select_changed(
    connection: &mut PgConnection,
    user_id: Uuid,
    range: ChangeRange,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM tombstones
         WHERE user_id = $1 AND changed_at > $2 AND changed_at <= $3
         ORDER BY changed_at",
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
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM tombstones WHERE user_id = $1 AND id = ANY($2)",
        user_id,
        ids,
    )
    .fetch_all(connection)
    .await
}
