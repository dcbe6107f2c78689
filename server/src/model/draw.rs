use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::validation::{check_field, is_valid_genre_list};
use super::{Format, InvalidField, Speed, SyncRow, Timestamp};

/// JavaScript's `Number.MAX_SAFE_INTEGER`.
const MAX_SEQUENCE: i64 = (1 << 53) - 1;
const MAX_FILTER_GENRE_COUNT: usize = 1000;

/// Immutable, except that `undone` can go from false to true.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Draw {
    pub id: Uuid,
    /// The record may be purged, or not pushed yet.
    pub record_id: Uuid,
    pub mode: DrawMode,
    #[schema(value_type = FilterSnapshot)]
    pub filter_snapshot: Json<FilterSnapshot>,
    pub drawn_at: Timestamp,
    /// Orders the draws. At most 2^53 - 1.
    #[schema(minimum = 0)]
    pub sequence: i64,
    pub undone: bool,
    pub device: Device,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FilterSnapshot {
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub year_from: Option<i32>,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub year_to: Option<i32>,
    #[schema(max_items = 1000)]
    pub genres: Vec<String>,
    pub formats: Vec<Format>,
    pub speeds: Vec<Speed>,
    pub favorites_only: bool,
}

#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum DrawMode {
    Fair,
    Weighted,
}

#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum Device {
    Phone,
    Tablet,
    Watch,
}

impl SyncRow for Draw {
    fn id(&self) -> Uuid {
        self.id
    }

    fn validate(&self, _now: DateTime<Utc>) -> Result<(), InvalidField> {
        check_field(
            "filterSnapshot",
            is_valid_genre_list(&self.filter_snapshot.genres, MAX_FILTER_GENRE_COUNT),
        )?;
        check_field("sequence", (0..=MAX_SEQUENCE).contains(&self.sequence))
    }
}
