//! Parses a push row by row, so that one bad row never blocks the rest.

use std::collections::HashSet;
use std::fmt;

use chrono::{DateTime, Utc};
use serde::de::{IgnoredAny, SeqAccess, Visitor};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::value::RawValue;
use serde_path_to_error::Segment;
use utoipa::ToSchema;

use crate::http::ApiError;
use crate::model::{Draw, DuplicateGroup, InvalidField, SyncRow, VinylRecord};

const MAX_BATCH_ROWS: usize = 1000;
/// Above any valid record, even with every character escaped. It bounds the memory of a parse.
const MAX_ROW_BYTES: usize = 256 * 1024;

/// At most 1,000 rows in all, and 16 MiB.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRequest {
    #[schema(value_type = Vec<VinylRecord>)]
    records: RawRows,
    #[schema(value_type = Vec<Draw>)]
    draws: RawRows,
    #[schema(value_type = Vec<DuplicateGroup>)]
    duplicate_groups: RawRows,
}

/// A row that was not stored.
#[derive(Serialize, ToSchema)]
pub struct Rejection {
    /// The row's `id` as sent, or an empty string if it has none that is a string.
    id: String,
    table: Table,
    reason: RejectionReason,
    /// The field at fault when `reason` is `invalidField`.
    #[schema(required)]
    field: Option<String>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum Table {
    Records,
    Draws,
    DuplicateGroups,
}

/// `malformedRow` is not an object, lacks a field or exceeds 256 KiB. `duplicateId` repeats the id
/// of an earlier row in the same table and push.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum RejectionReason {
    InvalidField,
    MalformedRow,
    DuplicateId,
}

pub struct Batch {
    pub records: Vec<VinylRecord>,
    pub draws: Vec<Draw>,
    pub duplicate_groups: Vec<DuplicateGroup>,
    pub rejected: Vec<Rejection>,
}

impl PushRequest {
    pub fn into_batch(self, now: DateTime<Utc>) -> Result<Batch, ApiError> {
        let row_count = self.records.0.len() + self.draws.0.len() + self.duplicate_groups.0.len();
        if row_count > MAX_BATCH_ROWS {
            return Err(ApiError::TooManyRows {
                max_rows: MAX_BATCH_ROWS,
            });
        }
        let mut rejected = Vec::new();
        Ok(Batch {
            records: parse_rows(self.records, Table::Records, now, &mut rejected),
            draws: parse_rows(self.draws, Table::Draws, now, &mut rejected),
            duplicate_groups: parse_rows(
                self.duplicate_groups,
                Table::DuplicateGroups,
                now,
                &mut rejected,
            ),
            rejected,
        })
    }
}

fn parse_rows<Row: SyncRow>(
    raw_rows: RawRows,
    table: Table,
    now: DateTime<Utc>,
    rejected: &mut Vec<Rejection>,
) -> Vec<Row> {
    let mut rows = Vec::with_capacity(raw_rows.0.len());
    let mut seen_ids = HashSet::with_capacity(raw_rows.0.len());
    for raw_row in raw_rows.0 {
        let (reason, field) = match parse_row::<Row>(raw_row.get(), now) {
            Ok(row) if seen_ids.insert(row.id()) => {
                rows.push(row);
                continue;
            }
            Ok(_) => (RejectionReason::DuplicateId, None),
            Err(Some(field)) => (RejectionReason::InvalidField, Some(field)),
            Err(None) => (RejectionReason::MalformedRow, None),
        };
        rejected.push(Rejection {
            id: read_id(raw_row.get()),
            table,
            reason,
            field,
        });
    }
    rows
}

/// The error is the name of the field at fault, if there is one.
fn parse_row<Row: SyncRow>(json: &str, now: DateTime<Utc>) -> Result<Row, Option<String>> {
    if json.len() > MAX_ROW_BYTES {
        return Err(None);
    }
    let row: Row = serde_json::from_str(json).map_err(|_| find_unparsable_field::<Row>(json))?;
    row.validate(now)
        .map_err(|InvalidField(name)| Some(name.to_owned()))?;
    Ok(row)
}

/// Tracking the path allocates for every key, so only a row that failed is parsed this way.
fn find_unparsable_field<Row: SyncRow>(json: &str) -> Option<String> {
    let mut deserializer = serde_json::Deserializer::from_str(json);
    let error = serde_path_to_error::deserialize::<_, Row>(&mut deserializer).err()?;
    match error.path().iter().next()? {
        Segment::Map { key } => Some(key.clone()),
        _ => None,
    }
}

fn read_id(json: &str) -> String {
    #[derive(Default, Deserialize)]
    struct RowId {
        id: String,
    }
    serde_json::from_str::<RowId>(json).unwrap_or_default().id
}

/// Unparsed rows. It keeps at most one row past the limit, so a huge array allocates nothing more.
struct RawRows(Vec<Box<RawValue>>);

impl<'de> Deserialize<'de> for RawRows {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_seq(Self(Vec::new()))
    }
}

impl<'de> Visitor<'de> for RawRows {
    type Value = Self;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("an array of rows")
    }

    fn visit_seq<A: SeqAccess<'de>>(mut self, mut sequence: A) -> Result<Self, A::Error> {
        while let Some(row) = sequence.next_element()? {
            self.0.push(row);
            if self.0.len() > MAX_BATCH_ROWS {
                return IgnoredAny.visit_seq(sequence).map(|_| self);
            }
        }
        Ok(self)
    }
}

#[cfg(test)]
mod tests {
    use std::collections::BTreeMap;

    use super::*;

    /// Raw values, because `serde_json::Value` cannot hold the cases with unpaired surrogates.
    type RawFields = BTreeMap<String, Box<RawValue>>;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct ValidationCases {
        now: DateTime<Utc>,
        base_record: RawFields,
        cases: Vec<ValidationCase>,
    }

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct ValidationCase {
        name: String,
        changes: RawFields,
        invalid_field: Option<String>,
    }

    #[test]
    fn validates_records_as_the_app_does() {
        let json = include_str!("../../../test/fixtures/record-validation-cases.json");
        let fixture: ValidationCases = serde_json::from_str(json).unwrap();

        for case in fixture.cases {
            let mut fields = fixture.base_record.clone();
            fields.extend(case.changes);
            let json = serde_json::to_string(&fields).unwrap();

            let error = parse_row::<VinylRecord>(&json, fixture.now).err();

            assert_eq!(error, case.invalid_field.map(Some), "{}", case.name);
        }
    }
}
