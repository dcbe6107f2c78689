use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::*;

fn create_deleted_record() -> Value {
    with_changes(&create_record(), json!({ "deletedAt": BASE_TIME }))
}

fn with_cover(record: &Value, image: &[u8]) -> Value {
    with_changes(record, json!({ "customCoverHash": hash_cover(image) }))
}

async fn run_jobs_after(app: &TestApp, interval: &str) {
    app.database.advance_time(interval).await;
    app.run_jobs().await;
}

#[tokio::test]
async fn deleted_record_becomes_a_tombstone_after_thirty_days() {
    let (app, device) = TestApp::start_signed_in().await;
    let record = create_deleted_record();
    device.push_record(&record).await;
    let first_page = device.pull().await;

    run_jobs_after(&app, "30 days").await;

    let page = device.pull_after(&first_page).await;
    assert_eq!(page["purgedRecordIds"], json!([record["id"]]));
    assert_eq!(app.database.count_rows("records").await, 0);
}

#[tokio::test]
async fn retention_counts_from_receipt_rather_than_deleted_at() {
    let (app, device) = TestApp::start_signed_in().await;
    let changes = json!({ "deletedAt": "2001-01-01T00:00:00.000Z" });
    let record = with_changes(&create_record(), changes);
    device.push_record(&record).await;

    run_jobs_after(&app, "29 days").await;

    assert_eq!(device.pull().await["records"], json!([record]));
}

#[tokio::test]
async fn only_a_restore_or_a_new_deletion_restarts_retention() {
    for (deleted_at, expected_count) in [(None, 1), (Some(LATER), 1), (Some(BASE_TIME), 0)] {
        let (app, device) = TestApp::start_signed_in().await;
        let record = create_deleted_record();
        device.push_record(&record).await;
        app.database.advance_time("29 days").await;
        let changes = json!({ "deletedAt": deleted_at, "updatedAt": LATER });
        device.push_record(&with_changes(&record, changes)).await;

        run_jobs_after(&app, "2 days").await;

        let record_count = app.database.count_rows("records").await;
        assert_eq!(record_count, expected_count, "{deleted_at:?}");
    }
}

#[tokio::test]
async fn stale_device_cannot_bring_back_a_purged_record() {
    let (app, device) = TestApp::start_signed_in().await;
    let record = create_deleted_record();
    device.push_record(&record).await;
    run_jobs_after(&app, "30 days").await;
    let changes = json!({ "deletedAt": null, "updatedAt": "2999-01-01T00:00:00.000Z" });

    let response = device.push_record(&with_changes(&record, changes)).await;

    let purged_ids = &response["superseded"]["purgedRecordIds"];
    assert_eq!(purged_ids, &json!([record["id"]]));
    assert_eq!(device.pull().await["records"], json!([]));
}

#[tokio::test]
async fn purge_keeps_the_records_draws() {
    let (app, device) = TestApp::start_signed_in().await;
    let record = create_deleted_record();
    let draws = [with_changes(
        &create_draw(),
        json!({ "recordId": record["id"] }),
    )];
    device.push_record(&record).await;
    device.push_rows("draws", &draws).await;

    run_jobs_after(&app, "30 days").await;

    assert_eq!(device.pull().await["draws"], json!(draws));
}

#[tokio::test]
async fn purge_erases_a_cover_unless_another_record_names_it() {
    let (app, device) = TestApp::start_signed_in().await;
    let (own_image, shared_image) = (create_png(100), create_png(200));
    device.store_cover(&own_image).await;
    device.store_cover(&shared_image).await;
    let records = [
        with_cover(&create_deleted_record(), &own_image),
        with_cover(&create_deleted_record(), &shared_image),
        with_cover(&create_record(), &shared_image),
    ];
    device.push_rows("records", &records).await;
    app.run_jobs().await;

    run_jobs_after(&app, "30 days").await;

    assert_eq!(device.get(&get_cover_path(&own_image)).await.status(), 404);
    assert_eq!(
        device.get(&get_cover_path(&shared_image)).await.status(),
        200
    );
}

#[tokio::test]
async fn purge_spares_a_cover_that_was_just_uploaded_again() {
    let (app, device) = TestApp::start_signed_in().await;
    let image = create_png(100);
    device.store_cover(&image).await;
    let record = with_cover(&create_deleted_record(), &image);
    device.push_record(&record).await;
    app.database.advance_time("30 days").await;
    device.store_cover(&image).await;

    app.run_jobs().await;

    assert_eq!(device.download(&get_cover_path(&image)).await, image);
}

#[tokio::test]
async fn concurrent_jobs_purge_each_record_once() {
    let (app, device) = TestApp::start_signed_in().await;
    for records in create_rows(2500, create_deleted_record).chunks(1000) {
        device.push_rows("records", records).await;
    }
    app.database.advance_time("30 days").await;

    join_all((0..4).map(|_| app.run_jobs())).await;

    assert_eq!(app.database.count_rows("tombstones").await, 2500);
}

#[tokio::test]
async fn replaced_cover_is_kept_for_thirty_days() {
    let (app, device) = TestApp::start_signed_in().await;
    let (record, image) = (create_record(), create_png(100));
    device.store_cover(&image).await;
    device.push_record(&with_cover(&record, &image)).await;
    run_jobs_after(&app, "40 days").await;
    let record_without_cover = with_changes(&record, json!({ "updatedAt": LATER }));
    device.push_record(&record_without_cover).await;
    app.run_jobs().await;

    for (interval, expected_count) in [("29 days", 1), ("1 day", 0)] {
        run_jobs_after(&app, interval).await;

        assert_eq!(app.database.count_rows("covers").await, expected_count);
    }
}

#[tokio::test]
async fn only_expired_codes_sessions_and_limits_are_deleted() {
    let (app, _device) = TestApp::start_signed_in().await;
    app.obtain_code(EMAIL).await;
    app.database.advance_time("90 days").await;
    app.sign_in(OTHER_EMAIL).await;
    app.obtain_code(OTHER_EMAIL).await;

    app.run_jobs().await;

    for (table, expected_count) in [("sign_in_codes", 1), ("sessions", 1), ("rate_limits", 3)] {
        let row_count = app.database.count_rows(table).await;
        assert_eq!(row_count, expected_count, "{table}");
    }
}

#[tokio::test]
async fn abandoned_upload_is_deleted_and_the_complete_backup_kept() {
    let (app, device) = TestApp::start_signed_in().await;
    device.upload("/backup", b"backup").await;
    RawRequest::begin_backup(&app, &device).await.abort().await;

    run_jobs_after(&app, "2 days").await;

    assert_eq!(app.database.count_rows("backups").await, 1);
    assert_eq!(device.download("/backup").await, b"backup");
}

#[tokio::test]
async fn instance_runs_the_jobs_by_itself() {
    let (app, device) = TestApp::start_signed_in().await;
    device.push_record(&create_deleted_record()).await;
    app.database.advance_time("30 days").await;

    let _second_instance = app.start_second_instance().await;

    assert_eq!(app.database.count_rows("tombstones").await, 1);
}
