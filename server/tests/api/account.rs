use serde_json::json;

use crate::support::*;

const USER_TABLES: [&str; 10] = [
    "users",
    "sessions",
    "sign_in_codes",
    "records",
    "tombstones",
    "draws",
    "duplicate_groups",
    "covers",
    "backups",
    "backup_chunks",
];

#[tokio::test]
async fn deletion_empties_every_table() {
    let (app, device) = TestApp::start_signed_in().await;
    let deleted_record = with_changes(&create_record(), json!({ "deletedAt": BASE_TIME }));
    device.push_record(&deleted_record).await;
    app.database.advance_time("30 days").await;
    app.run_jobs().await;
    device.push(&create_mixed_batch()).await;
    device.store_cover(&create_png(100)).await;
    device.upload("/backup", b"backup").await;
    app.obtain_code(EMAIL).await;
    for table in USER_TABLES {
        assert_eq!(app.database.count_rows(table).await, 1, "{table}");
    }

    assert_eq!(device.delete("/account").await.status(), 204);

    for table in USER_TABLES {
        assert_eq!(app.database.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn deletion_signs_out_every_device() {
    let (app, phone) = TestApp::start_signed_in().await;
    let tablet = app.sign_in(EMAIL).await;

    phone.delete("/account").await;

    assert_error(tablet.get("/sync").await, 401, "unauthorized").await;
}
