use serde_json::{Value, json};

use crate::support::*;

/// Differs from `create_record` in every field but the id.
fn edit_every_field(record: &Value) -> Value {
    let changes = json!({
        "kind": "wishlist", "artist": "Björk 🎷", "title": "'); DROP TABLE records; --\\\"",
        "year": null, "genres": ["{a,\"b\"}", "NULL"], "format": "boxSet", "speed": 78,
        "label": null, "catalogNo": "", "barcode": "0075678164125", "notes": "One\nTwo",
        "sourceId": "1", "source": "fallback", "coverUrl": "https://example.com/front.jpg",
        "customCoverHash": hash_cover(b""), "favorite": true, "importedPlayCount": 7,
        "importedLastPlayedAt": "0001-01-01T00:00:00.000Z",
        "excludedUntil": "9999-12-31T23:59:59.999Z", "deletedAt": "2026-03-12T00:00:00.500Z",
        "createdAt": EARLIER, "updatedAt": LATER,
    });
    with_changes(record, changes)
}

#[tokio::test]
async fn pushed_rows_come_back_unchanged_on_another_device() {
    let (app, phone) = TestApp::start_signed_in().await;
    let batch = create_mixed_batch();

    phone.push(&batch).await;

    let tablet = app.sign_in(EMAIL).await;
    assert_eq!(extract_batch(&tablet.pull().await), batch);
}

#[tokio::test]
async fn accepted_rows_are_neither_superseded_nor_rejected() {
    let (_app, device) = TestApp::start_signed_in().await;

    let response = device.push(&create_mixed_batch()).await;

    let no_rows =
        json!({ "records": [], "draws": [], "duplicateGroups": [], "purgedRecordIds": [] });
    assert_eq!(response, json!({ "superseded": no_rows, "rejected": [] }));
}

#[tokio::test]
async fn newer_record_replaces_every_field() {
    let (_app, device) = TestApp::start_signed_in().await;
    let record = create_record();
    device.push_record(&record).await;
    let edited_record = edit_every_field(&record);

    device.push_record(&edited_record).await;

    assert_eq!(device.pull().await["records"], json!([edited_record]));
}

#[tokio::test]
async fn record_that_is_not_newer_is_superseded() {
    let (_app, device) = TestApp::start_signed_in().await;
    let record = create_record();
    device.push_record(&record).await;
    for updated_at in [EARLIER, BASE_TIME] {
        let changes = json!({ "title": "Stale", "updatedAt": updated_at });

        let response = device.push_record(&with_changes(&record, changes)).await;

        assert_eq!(response["superseded"]["records"], json!([record]));
    }
}

#[tokio::test]
async fn future_update_time_is_kept() {
    let (_app, device) = TestApp::start_signed_in().await;
    let changes = json!({ "updatedAt": "2999-01-01T00:00:00.000Z" });
    let record = with_changes(&create_record(), changes);

    device.push_record(&record).await;

    assert_eq!(device.pull().await["records"], json!([record]));
}

#[tokio::test]
async fn repeated_push_changes_neither_rows_nor_cursor() {
    let (_app, device) = TestApp::start_signed_in().await;
    let batch = create_mixed_batch();
    device.push(&batch).await;
    let expected = device.pull().await;

    device.push(&batch).await;

    assert_eq!(device.pull().await, expected);
}

#[tokio::test]
async fn draw_changes_only_in_becoming_undone() {
    let (_app, device) = TestApp::start_signed_in().await;
    let draw = create_draw();
    let expected = with_changes(&draw, json!({ "undone": true }));
    let altered_draw = with_changes(&expected, json!({ "mode": "fair", "sequence": 1 }));
    device.push_rows("draws", &[draw]).await;
    let first_page = device.pull().await;

    device.push_rows("draws", &[altered_draw]).await;

    let page = device.pull_after(&first_page).await;
    assert_eq!(page["draws"], json!([expected]));
}

#[tokio::test]
async fn undone_draw_stays_undone() {
    let (_app, device) = TestApp::start_signed_in().await;
    let draw = create_draw();
    let undone_draws = [with_changes(&draw, json!({ "undone": true }))];
    device.push_rows("draws", &undone_draws).await;

    let response = device.push_rows("draws", &[draw]).await;

    assert_eq!(response["superseded"]["draws"], json!(undone_draws));
}

#[tokio::test]
async fn later_resolution_wins_in_either_order() {
    let (_app, device) = TestApp::start_signed_in().await;
    let merged = [create_duplicate_group()];
    let changes = json!({ "status": "open", "resolvedAt": LATER });
    let reopened = [with_changes(&merged[0], changes)];

    for groups in [&merged, &reopened, &merged] {
        device.push_rows("duplicateGroups", groups).await;
    }

    assert_eq!(device.pull().await["duplicateGroups"], json!(reopened));
}

#[tokio::test]
async fn invalid_row_is_rejected_alone() {
    let (_app, device) = TestApp::start_signed_in().await;
    let valid_batch = create_mixed_batch();
    let nul_filter = with_changes(
        &create_draw()["filterSnapshot"],
        json!({ "genres": ["\0"] }),
    );
    for (table, field, value) in [
        ("records", "title", json!("a\0b")),
        ("records", "year", json!(1_u64 << 40)),
        ("records", "updatedAt", json!("0000-01-01T00:00:00.000Z")),
        ("draws", "filterSnapshot", nul_filter),
        ("draws", "sequence", json!(1_u64 << 53)),
        ("duplicateGroups", "recordIds", json!([])),
        ("duplicateGroups", "resolvedAt", json!(null)),
    ] {
        let invalid_row = with_changes(&create_mixed_batch()[table][0], json!({ field: value }));
        let id = invalid_row["id"].clone();
        let mut batch = valid_batch.clone();
        batch[table] = json!([invalid_row, valid_batch[table][0]]);

        let response = device.push(&batch).await;

        let expected =
            json!({ "id": id, "table": table, "reason": "invalidField", "field": field });
        assert_eq!(response["rejected"], json!([expected]));
        assert_eq!(extract_batch(&device.pull().await), valid_batch);
    }
}

#[tokio::test]
async fn unpaired_surrogate_is_rejected_alone() {
    let (_app, device) = TestApp::start_signed_in().await;
    let invalid_record = with_changes(&create_record(), json!({ "title": "SURROGATE" }));
    let records = [invalid_record, create_record()];
    let body = create_batch("records", &records).to_string();

    let response = device.post("/sync", body.replace("SURROGATE", r"\ud83c"));

    let rejected = &read_json(response.await).await["rejected"];
    assert_eq!(rejected[0]["id"], records[0]["id"]);
    assert_eq!(device.pull().await["records"], json!([records[1]]));
}

#[tokio::test]
async fn repeated_id_is_rejected_alone() {
    let (_app, device) = TestApp::start_signed_in().await;
    let record = create_record();
    let records = [record.clone(), edit_every_field(&record)];

    let response = device.push_rows("records", &records).await;

    assert_eq!(response["rejected"][0]["reason"], "duplicateId");
    assert_eq!(device.pull().await["records"], json!([record]));
}

#[tokio::test]
async fn row_that_is_not_an_object_is_rejected_alone() {
    let (_app, device) = TestApp::start_signed_in().await;
    let rows = [json!(null), create_record()];

    let response = device.push_rows("records", &rows).await;

    let expected = json!({ "id": "", "table": "records", "reason": "malformedRow", "field": null });
    assert_eq!(response["rejected"], json!([expected]));
    assert_eq!(device.pull().await["records"], json!([rows[1]]));
}

#[tokio::test]
async fn omitted_nullable_field_does_not_erase_the_stored_value() {
    let (_app, device) = TestApp::start_signed_in().await;
    let record = create_record();
    device.push_record(&record).await;
    let mut partial_record = with_changes(&record, json!({ "updatedAt": LATER }));
    partial_record.as_object_mut().unwrap().remove("label");

    let response = device.push_record(&partial_record).await;

    assert_eq!(response["rejected"][0]["reason"], "malformedRow");
    assert_eq!(device.pull().await["records"], json!([record]));
}

#[tokio::test]
async fn full_batch_with_the_longest_notes_is_accepted() {
    let (app, device) = TestApp::start_signed_in().await;
    let create_long_record =
        || with_changes(&create_record(), json!({ "notes": "🎷".repeat(2000) }));

    let records = create_rows(1000, create_long_record);
    device.push_rows("records", &records).await;

    assert_eq!(app.database.count_rows("records").await, 1000);
}

#[tokio::test]
async fn more_than_a_thousand_rows_are_refused() {
    let (_app, device) = TestApp::start_signed_in().await;
    for (record_count, draw_count) in [(1, 1000), (0, 1500)] {
        let mut batch = create_batch("draws", &create_rows(draw_count, create_draw));
        batch["records"] = create_rows(record_count, create_record).into();

        assert_error(device.post("/sync", batch).await, 413, "tooManyRows").await;
    }
}
