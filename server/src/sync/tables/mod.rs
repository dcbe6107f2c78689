//! The SQL for each synced table. A write is one statement for the whole batch.

pub mod draws;
pub mod duplicate_groups;
pub mod records;
pub mod tombstones;

use crate::model::Timestamp;

/// The changes with `after < changed_at <= until`.
#[derive(Clone, Copy)]
pub struct ChangeRange {
    pub after: Timestamp,
    pub until: Timestamp,
}
