//! The rows that sync, as they appear on the wire, and the rules that make them valid.
//!
//! Nullable fields use `deserialize_with = "Option::deserialize"`, which makes Serde require them.
//! An omitted field would otherwise erase the stored value.

mod barcode;
mod draw;
mod duplicate_group;
mod record;
mod timestamp;
mod validation;

pub use draw::{Device, Draw, DrawMode, FilterSnapshot};
pub use duplicate_group::{DuplicateGroup, DuplicateStatus};
pub use record::{Format, RecordKind, Source, Speed, VinylRecord};
pub use timestamp::Timestamp;
pub use validation::{InvalidField, SyncRow, is_sha256_hex};
