use chrono::{DateTime, Datelike, SecondsFormat, Timelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const NANOSECONDS_PER_SECOND: u32 = 1_000_000_000;

/// UTC with exactly three fractional digits and `Z`, so that text order is time order.
#[derive(
    Clone, Copy, Debug, PartialEq, PartialOrd, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, format = DateTime, example = "2026-03-12T18:30:00.000Z")]
#[sqlx(transparent)]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    /// The cursor of an account that has no changes.
    pub const EPOCH: Self = Self(DateTime::UNIX_EPOCH);
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Millis, true)
    }
}

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    /// Accepts only text that comes back unchanged. PostgreSQL has no year 0 and no leap second.
    fn try_from(text: String) -> Result<Self, Self::Error> {
        DateTime::parse_from_rfc3339(&text)
            .ok()
            .filter(|time| time.year() > 0 && time.nanosecond() < NANOSECONDS_PER_SECOND)
            .map(|time| Self(time.to_utc()))
            .filter(|&timestamp| String::from(timestamp) == text)
            .ok_or("expected a timestamp of the form 2026-03-12T18:30:00.000Z")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn refuses_text_that_would_not_come_back_unchanged() {
        for text in [
            "2026-03-12T18:30:00Z",
            "2026-03-12T18:30:00.000001Z",
            "2026-03-12T18:30:00.000+00:00",
            "2026-03-12 18:30:00.000Z",
            "2016-12-31T23:59:60.000Z",
            "0000-01-01T00:00:00.000Z",
        ] {
            assert!(Timestamp::try_from(text.to_owned()).is_err(), "{text}");
        }
    }
}
