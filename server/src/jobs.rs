//! Hourly clean-up. Every step is idempotent and checks its condition under a row lock, so any
//! number of instances can run it at once.

use std::time::Duration;

use sqlx::PgPool;
use tokio::time::MissedTickBehavior;
use uuid::Uuid;

use crate::sync::Change;

const JOB_INTERVAL: Duration = Duration::from_secs(60 * 60);
const DELETED_RECORD_RETENTION_DAYS: i32 = 30;
/// Long enough for an offline device to push a record that still names the cover.
const UNREFERENCED_COVER_RETENTION_DAYS: i32 = 30;
/// A pull never splits a change, so this also bounds the size of a page.
const MAX_RECORDS_PER_PURGE: i64 = 1000;

pub(crate) async fn run_jobs_periodically(pool: PgPool) {
    let mut interval = tokio::time::interval(JOB_INTERVAL);
    interval.set_missed_tick_behavior(MissedTickBehavior::Delay);
    loop {
        interval.tick().await;
        match run_jobs(&pool).await {
            Ok(()) => tracing::info!("jobs finished"),
            Err(error) => tracing::error!(cause = %error, "jobs failed"),
        }
    }
}

pub async fn run_jobs(pool: &PgPool) -> sqlx::Result<()> {
    delete_expired_rows(pool).await?;
    purge_expired_records(pool).await?;
    delete_unreferenced_covers(pool).await
}

async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    for query in [
        sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE now() >= ALL(expiry_times)"),
        sqlx::query!(
            "DELETE FROM backups WHERE NOT is_complete AND started_at < now() - interval '1 day'"
        ),
    ] {
        query.execute(pool).await?;
    }
    Ok(())
}

async fn purge_expired_records(pool: &PgPool) -> sqlx::Result<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM records
         WHERE deletion_received_at <= now() - make_interval(days => $1)",
        DELETED_RECORD_RETENTION_DAYS,
    )
    .fetch_all(pool)
    .await?;
    for user_id in user_ids {
        while purge_record_batch(pool, user_id).await? > 0 {}
    }
    Ok(())
}

/// Replaces expired records with tombstones, erases their covers, and returns the record count.
async fn purge_record_batch(pool: &PgPool, user_id: Uuid) -> sqlx::Result<usize> {
    let Some(mut change) = Change::begin(pool, user_id).await? else {
        return Ok(0);
    };
    let cover_hashes = sqlx::query_scalar!(
        "WITH purged AS (
             DELETE FROM records
             WHERE user_id = $1 AND id IN (
                 SELECT id FROM records
                 WHERE user_id = $1 AND deletion_received_at <= now() - make_interval(days => $3)
                 LIMIT $4
             )
             RETURNING id, custom_cover_hash
         ), inserted AS (
             INSERT INTO tombstones (user_id, id, changed_at) SELECT $1, id, $2 FROM purged
         )
         SELECT custom_cover_hash FROM purged",
        user_id,
        change.changed_at as _,
        DELETED_RECORD_RETENTION_DAYS,
        MAX_RECORDS_PER_PURGE,
    )
    .fetch_all(&mut *change.transaction)
    .await?;
    if cover_hashes.is_empty() {
        return Ok(0);
    }

    // A cover uploaded within the last day is spared: another record may be about to name it.
    sqlx::query!(
        "DELETE FROM covers
         WHERE user_id = $1 AND hash = ANY($2)
           AND (unreferenced_since IS NULL OR unreferenced_since < now() - interval '1 day')
           AND NOT EXISTS (SELECT FROM records WHERE user_id = $1 AND custom_cover_hash = hash)",
        user_id,
        &cover_hashes as &[Option<String>],
    )
    .execute(&mut *change.transaction)
    .await?;
    change.commit().await?;
    Ok(cover_hashes.len())
}

async fn delete_unreferenced_covers(pool: &PgPool) -> sqlx::Result<()> {
    for query in [
        sqlx::query!(
            "UPDATE covers SET unreferenced_since = NULL
             WHERE unreferenced_since IS NOT NULL AND EXISTS (
                 SELECT FROM records WHERE user_id = covers.user_id AND custom_cover_hash = hash
             )"
        ),
        sqlx::query!(
            "UPDATE covers SET unreferenced_since = now()
             WHERE unreferenced_since IS NULL AND NOT EXISTS (
                 SELECT FROM records WHERE user_id = covers.user_id AND custom_cover_hash = hash
             )"
        ),
        sqlx::query!(
            "DELETE FROM covers
             WHERE unreferenced_since <= now() - make_interval(days => $1) AND NOT EXISTS (
                 SELECT FROM records WHERE user_id = covers.user_id AND custom_cover_hash = hash
             )",
            UNREFERENCED_COVER_RETENTION_DAYS,
        ),
    ] {
        query.execute(pool).await?;
    }
    Ok(())
}
