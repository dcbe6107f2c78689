use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::live::{Event, publish_event};
use crate::model::Timestamp;

/// A write transaction on one user's rows. Dropping it rolls back, the cursor included.
///
/// It holds the user's row lock from choosing `changed_at` until the commit. Changes therefore
/// become visible in `changed_at` order, and a pull cannot pass one that is still uncommitted.
pub struct Change {
    pub transaction: PgTransaction<'static>,
    pub user_id: Uuid,
    pub changed_at: Timestamp,
}

impl Change {
    /// Returns `None` if the account was deleted.
    pub async fn begin(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Option<Self>> {
        let mut transaction = pool.begin().await?;
        let changed_at = sqlx::query_scalar!(
            r#"UPDATE users
               SET last_changed_at = greatest(
                   date_trunc('milliseconds', clock_timestamp()),
                   last_changed_at + interval '1 millisecond'
               )
               WHERE id = $1
               RETURNING last_changed_at AS "last_changed_at: Timestamp""#,
            user_id,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        Ok(changed_at.map(|changed_at| Self {
            transaction,
            user_id,
            changed_at,
        }))
    }

    /// Commits, and notifies the user's sockets on every instance.
    pub async fn commit(mut self) -> sqlx::Result<()> {
        publish_event(&mut self.transaction, self.user_id, Event::Changed).await?;
        self.transaction.commit().await
    }
}
