use std::collections::HashSet;

use actix_web::dev::JsonBody;
use actix_web::{HttpRequest, post, web};
use chrono::Utc;
use futures_util::TryFutureExt;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::batch::{Batch, PushRequest, Rejection};
use super::tables::{draws, duplicate_groups, records, tombstones};
use super::{Change, StoredRows};
use crate::application::AppState;
use crate::auth::Session;
use crate::http::{ApiError, ErrorBody};
use crate::model::SyncRow;

const MAX_PUSH_BYTES: usize = 16 * 1024 * 1024;

#[derive(Serialize, ToSchema)]
struct PushResponse {
    /// The stored row for each pushed row that was not newer, an identical one included.
    superseded: StoredRows,
    rejected: Vec<Rejection>,
}

/// Store changed rows.
///
/// A row that is in neither `superseded` nor `rejected` was stored. Repeating a push changes
/// nothing. A push never advances the client's cursor.
#[utoipa::path(
    tag = "sync",
    request_body = PushRequest,
    responses(
        (status = 200, description = "The valid rows were applied in one transaction.", body = PushResponse),
        (status = 413, description = "`tooManyRows` or `payloadTooLarge`: send fewer rows.", body = ErrorBody),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[post("/sync")]
pub async fn push_changes(
    state: web::Data<AppState>,
    session: Session,
    request: HttpRequest,
    payload: web::Payload,
) -> Result<web::Json<PushResponse>, ApiError> {
    // Read here rather than by an extractor, so that only a signed-in caller gets this limit.
    let read = JsonBody::<PushRequest>::new(&request, &mut payload.into_inner(), None, true)
        .limit(MAX_PUSH_BYTES)
        .err_into();
    let (body, _permit) = state.body_limiter.read_body(read).await?;
    let batch = body.into_batch(Utc::now())?;
    let change = Change::begin(&state.pool, session.user_id)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    Ok(web::Json(apply_batch(change, batch).await?))
}

async fn apply_batch(mut change: Change, mut batch: Batch) -> sqlx::Result<PushResponse> {
    let (user_id, changed_at) = (change.user_id, change.changed_at);
    let connection = &mut *change.transaction;

    let record_ids: Vec<Uuid> = batch.records.iter().map(SyncRow::id).collect();
    let purged_record_ids = tombstones::select_by_ids(connection, user_id, &record_ids).await?;
    batch
        .records
        .retain(|record| !purged_record_ids.contains(&record.id));

    let written_record_ids =
        records::upsert_rows(connection, user_id, changed_at, &batch.records).await?;
    let written_draw_ids =
        draws::upsert_rows(connection, user_id, changed_at, &batch.draws).await?;
    let written_group_ids =
        duplicate_groups::upsert_rows(connection, user_id, changed_at, &batch.duplicate_groups)
            .await?;

    let record_ids = list_unwritten_ids(&batch.records, &written_record_ids);
    let draw_ids = list_unwritten_ids(&batch.draws, &written_draw_ids);
    let group_ids = list_unwritten_ids(&batch.duplicate_groups, &written_group_ids);
    let superseded = StoredRows {
        records: records::select_by_ids(connection, user_id, &record_ids).await?,
        draws: draws::select_by_ids(connection, user_id, &draw_ids).await?,
        duplicate_groups: duplicate_groups::select_by_ids(connection, user_id, &group_ids).await?,
        purged_record_ids,
    };

    if written_record_ids.len() + written_draw_ids.len() + written_group_ids.len() > 0 {
        change.commit().await?;
    }
    Ok(PushResponse {
        superseded,
        rejected: batch.rejected,
    })
}

fn list_unwritten_ids(rows: &[impl SyncRow], written_ids: &[Uuid]) -> Vec<Uuid> {
    let written_ids: HashSet<&Uuid> = written_ids.iter().collect();
    let ids = rows.iter().map(SyncRow::id);
    ids.filter(|id| !written_ids.contains(id)).collect()
}
