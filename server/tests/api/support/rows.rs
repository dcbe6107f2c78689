use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

pub const EARLIER: &str = "2026-03-11T00:00:00.000Z";
/// The time in every row that this module creates. Its zero fraction must survive a round trip.
pub const BASE_TIME: &str = "2026-03-12T00:00:00.000Z";
pub const LATER: &str = "2026-03-12T00:00:00.001Z";

const PNG_SIGNATURE: &[u8] = b"\x89PNG\r\n\x1a\n";

pub fn create_record() -> Value {
    json!({
        "id": Uuid::new_v4(), "kind": "crate", "artist": "Nina Simone", "title": "Pastel Blues",
        "year": 1965, "genres": ["Jazz", "Blues"], "format": "lp", "speed": 33,
        "label": "Philips", "catalogNo": "PHS 600-187", "barcode": null, "notes": null,
        "sourceId": null, "source": "manual", "coverUrl": null, "customCoverHash": null,
        "favorite": false, "importedPlayCount": 0, "importedLastPlayedAt": null,
        "excludedUntil": null, "deletedAt": null, "createdAt": BASE_TIME, "updatedAt": BASE_TIME,
    })
}

pub fn create_draw() -> Value {
    json!({
        "id": Uuid::new_v4(), "recordId": Uuid::new_v4(), "mode": "weighted",
        "filterSnapshot": {
            "yearFrom": 1960, "yearTo": null, "genres": ["Jazz"], "formats": ["boxSet"],
            "speeds": [45], "favoritesOnly": false,
        },
        "drawnAt": BASE_TIME, "sequence": 1_773_273_600_000_i64, "undone": false, "device": "watch",
    })
}

pub fn create_duplicate_group() -> Value {
    json!({
        "id": Uuid::new_v4(), "recordIds": [Uuid::new_v4(), Uuid::new_v4()],
        "status": "notDuplicate", "resolvedAt": BASE_TIME,
    })
}

pub fn create_rows(count: usize, create_row: fn() -> Value) -> Vec<Value> {
    std::iter::repeat_with(create_row).take(count).collect()
}

pub fn create_batch(table: &str, rows: &[Value]) -> Value {
    let mut batch = json!({ "records": [], "draws": [], "duplicateGroups": [] });
    batch[table] = rows.into();
    batch
}

/// One row for each table.
pub fn create_mixed_batch() -> Value {
    json!({
        "records": [create_record()],
        "draws": [create_draw()],
        "duplicateGroups": [create_duplicate_group()],
    })
}

pub fn with_changes(row: &Value, changes: Value) -> Value {
    let mut fields = row.as_object().unwrap().clone();
    fields.extend(changes.as_object().unwrap().clone());
    fields.into()
}

/// The three tables of a page, in the shape of a push.
pub fn extract_batch(page: &Value) -> Value {
    json!({
        "records": page["records"],
        "draws": page["draws"],
        "duplicateGroups": page["duplicateGroups"],
    })
}

/// Sorted, so that two lists compare without regard to order.
pub fn list_ids<'a>(rows: impl IntoIterator<Item = &'a Value>) -> Vec<String> {
    let mut ids: Vec<_> = rows.into_iter().map(|row| row["id"].to_string()).collect();
    ids.sort();
    ids
}

pub fn create_png(byte_count: usize) -> Vec<u8> {
    let mut image = PNG_SIGNATURE.to_vec();
    image.resize(byte_count, 0);
    image
}

pub fn hash_cover(image: &[u8]) -> String {
    hex::encode(Sha256::digest(image))
}

pub fn get_cover_path(image: &[u8]) -> String {
    format!("/covers/{}", hash_cover(image))
}
