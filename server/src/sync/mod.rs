//! The sync protocol: pull by cursor, and push with last writer wins.

mod batch;
mod change;
pub(crate) mod pull;
pub(crate) mod push;
pub mod tables;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub(crate) use change::Change;

use crate::model::{Draw, DuplicateGroup, VinylRecord};

/// Rows as the server holds them.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoredRows {
    records: Vec<VinylRecord>,
    draws: Vec<Draw>,
    duplicate_groups: Vec<DuplicateGroup>,
    /// Records that were erased 30 days after their deletion. The server never accepts them again.
    purged_record_ids: Vec<Uuid>,
}
