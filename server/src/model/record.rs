use chrono::{DateTime, Datelike, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};
use uuid::Uuid;

use super::barcode::is_valid_barcode;
use super::validation::{check_field, is_blank, is_valid_genre_list, is_valid_text};
use super::{InvalidField, SyncRow, Timestamp, is_sha256_hex};

const MIN_YEAR: i32 = 1900;
const MAX_SHORT_TEXT_LENGTH: usize = 200;
const MAX_LONG_TEXT_LENGTH: usize = 2000;
const MAX_GENRE_COUNT: usize = 50;
const MAX_IMPORTED_PLAY_COUNT: i32 = 1_000_000;
/// The offset of the time zone where a new year starts first.
const MAX_UTC_OFFSET: TimeDelta = TimeDelta::hours(14);

/// The later `updatedAt` wins. Clients derive the play count and last play from the draws.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VinylRecord {
    pub id: Uuid,
    pub kind: RecordKind,
    /// Not blank.
    #[schema(min_length = 1, max_length = 200)]
    pub artist: String,
    /// Not blank.
    #[schema(min_length = 1, max_length = 200)]
    pub title: String,
    /// At most next year, in the time zone that is furthest ahead.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, minimum = 1900)]
    pub year: Option<i32>,
    /// Each has 1 to 100 code points.
    #[schema(max_items = 50)]
    pub genres: Vec<String>,
    pub format: Format,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub speed: Option<Speed>,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, max_length = 200)]
    pub label: Option<String>,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, max_length = 200)]
    pub catalog_no: Option<String>,
    /// EAN-13, UPC-A, EAN-8 or UPC-E: digits only, with a valid check digit.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub barcode: Option<String>,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, max_length = 2000)]
    pub notes: Option<String>,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, max_length = 200)]
    pub source_id: Option<String>,
    pub source: Source,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, max_length = 2000, pattern = "^https://.")]
    pub cover_url: Option<String>,
    /// Names an image under `/covers`. Upload the image before pushing the record.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required, pattern = "^[0-9a-f]{64}$")]
    pub custom_cover_hash: Option<String>,
    pub favorite: bool,
    #[schema(minimum = 0, maximum = 1_000_000)]
    pub imported_play_count: i32,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub imported_last_played_at: Option<Timestamp>,
    /// `9999-12-31T23:59:59.999Z` means indefinitely.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub excluded_until: Option<Timestamp>,
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub deleted_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum RecordKind {
    Crate,
    Wishlist,
}

#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum Format {
    Lp,
    Ep,
    Single,
    BoxSet,
    Other,
}

#[derive(Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum Source {
    Primary,
    Fallback,
    Manual,
}

/// Revolutions per minute.
#[derive(Serialize, Deserialize, sqlx::Type)]
#[serde(try_from = "i16")]
#[sqlx(transparent)]
pub struct Speed(i16);

impl Speed {
    const VALUES: [i16; 3] = [33, 45, 78];
}

impl TryFrom<i16> for Speed {
    type Error = &'static str;

    fn try_from(rpm: i16) -> Result<Self, Self::Error> {
        let is_known = Self::VALUES.contains(&rpm);
        is_known.then_some(Self(rpm)).ok_or("expected 33, 45 or 78")
    }
}

impl PartialSchema for Speed {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::Integer)
            .enum_values(Some(Self::VALUES))
            .into()
    }
}

impl ToSchema for Speed {}

impl SyncRow for VinylRecord {
    fn id(&self) -> Uuid {
        self.id
    }

    fn validate(&self, now: DateTime<Utc>) -> Result<(), InvalidField> {
        let years = MIN_YEAR..=(now + MAX_UTC_OFFSET).year() + 1;
        check_field("artist", is_valid_name(&self.artist))?;
        check_field("title", is_valid_name(&self.title))?;
        check_field("year", self.year.is_none_or(|year| years.contains(&year)))?;
        check_field("genres", is_valid_genre_list(&self.genres, MAX_GENRE_COUNT))?;
        check_optional_text("label", &self.label, is_short_text)?;
        check_optional_text("catalogNo", &self.catalog_no, is_short_text)?;
        check_optional_text("barcode", &self.barcode, is_valid_barcode)?;
        check_optional_text("notes", &self.notes, is_long_text)?;
        check_optional_text("sourceId", &self.source_id, is_short_text)?;
        check_optional_text("coverUrl", &self.cover_url, is_https_url)?;
        check_optional_text("customCoverHash", &self.custom_cover_hash, is_sha256_hex)?;
        check_field(
            "importedPlayCount",
            (0..=MAX_IMPORTED_PLAY_COUNT).contains(&self.imported_play_count),
        )
    }
}

fn check_optional_text(
    name: &'static str,
    text: &Option<String>,
    is_valid: fn(&str) -> bool,
) -> Result<(), InvalidField> {
    check_field(name, text.as_deref().is_none_or(is_valid))
}

fn is_valid_name(text: &str) -> bool {
    is_short_text(text) && !is_blank(text)
}

fn is_short_text(text: &str) -> bool {
    is_valid_text(text, 0..=MAX_SHORT_TEXT_LENGTH)
}

fn is_long_text(text: &str) -> bool {
    is_valid_text(text, 0..=MAX_LONG_TEXT_LENGTH)
}

fn is_https_url(text: &str) -> bool {
    let remainder = text.strip_prefix("https://");
    is_long_text(text) && remainder.is_some_and(|remainder| !remainder.is_empty())
}
