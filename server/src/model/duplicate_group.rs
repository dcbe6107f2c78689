use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::validation::check_field;
use super::{InvalidField, SyncRow, Timestamp};

const MIN_GROUP_SIZE: usize = 2;

/// A decision about suspected duplicates. The later `resolvedAt` wins.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DuplicateGroup {
    /// Clients derive it from the sorted record ids, so that every device names a group alike.
    pub id: Uuid,
    #[schema(min_items = 2)]
    pub record_ids: Vec<Uuid>,
    pub status: DuplicateStatus,
    pub resolved_at: Timestamp,
}

/// `open` is a merge that was reopened.
#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum DuplicateStatus {
    Open,
    Merged,
    NotDuplicate,
}

impl SyncRow for DuplicateGroup {
    fn id(&self) -> Uuid {
        self.id
    }

    fn validate(&self, _now: DateTime<Utc>) -> Result<(), InvalidField> {
        check_field("recordIds", self.record_ids.len() >= MIN_GROUP_SIZE)
    }
}
