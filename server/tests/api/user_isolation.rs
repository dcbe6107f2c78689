use serde_json::json;

use crate::support::*;

async fn start_with_two_users() -> (TestApp, Client, Client) {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_user = app.sign_in(OTHER_EMAIL).await;
    (app, owner, other_user)
}

#[tokio::test]
async fn pull_holds_no_rows_of_another_user() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let other_batch = create_mixed_batch();
    owner.push(&create_mixed_batch()).await;
    other_user.push(&other_batch).await;

    assert_eq!(extract_batch(&other_user.pull().await), other_batch);
}

#[tokio::test]
async fn newer_rows_with_the_same_ids_leave_another_user_unchanged() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let mut batch = create_mixed_batch();
    owner.push(&batch).await;
    let expected = owner.pull().await;
    batch["records"][0]["updatedAt"] = json!(LATER);
    batch["draws"][0]["undone"] = json!(true);
    batch["duplicateGroups"][0]["resolvedAt"] = json!(LATER);

    other_user.push(&batch).await;

    assert_eq!(owner.pull().await, expected);
}

#[tokio::test]
async fn superseded_holds_no_rows_of_another_user_with_the_same_ids() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let mut batch = create_mixed_batch();
    owner.push(&batch).await;
    batch["records"][0]["updatedAt"] = json!(EARLIER);
    batch["draws"][0]["device"] = json!("phone");
    batch["duplicateGroups"][0]["resolvedAt"] = json!(EARLIER);
    other_user.push(&batch).await;

    let response = other_user.push(&batch).await;

    assert_eq!(extract_batch(&response["superseded"]), batch);
}

#[tokio::test]
async fn purge_leaves_another_users_record_with_the_same_id() {
    let (app, owner, other_user) = start_with_two_users().await;
    let record = create_record();
    let deleted_record = with_changes(&record, json!({ "deletedAt": BASE_TIME }));
    owner.push_record(&record).await;
    other_user.push_record(&deleted_record).await;
    app.database.advance_time("30 days").await;
    app.run_jobs().await;
    let edited_record = with_changes(&record, json!({ "updatedAt": LATER }));

    owner.push_record(&edited_record).await;

    let page = owner.pull().await;
    assert_eq!(page["records"], json!([edited_record]));
    assert_eq!(page["purgedRecordIds"], json!([]));
}

#[tokio::test]
async fn cover_of_another_user_is_not_found() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let image = create_png(100);
    owner.store_cover(&image).await;

    let response = other_user.get(&get_cover_path(&image)).await;

    assert_error(response, 404, "notFound").await;
}

#[tokio::test]
async fn backup_of_another_user_is_not_found() {
    let (_app, owner, other_user) = start_with_two_users().await;
    owner.upload("/backup", b"backup").await;

    assert_error(other_user.get("/backup").await, 404, "notFound").await;
}

#[tokio::test]
async fn backup_upload_leaves_another_users_backup() {
    let (_app, owner, other_user) = start_with_two_users().await;
    owner.upload("/backup", b"first").await;

    other_user.upload("/backup", b"second").await;

    assert_eq!(owner.download("/backup").await, b"first");
}

#[tokio::test]
async fn account_deletion_leaves_another_users_identical_data() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let (batch, image) = (create_mixed_batch(), create_png(100));
    for user in [&owner, &other_user] {
        user.push(&batch).await;
        user.store_cover(&image).await;
        user.upload("/backup", b"backup").await;
    }

    other_user.delete("/account").await;

    assert_eq!(extract_batch(&owner.pull().await), batch);
    assert_eq!(owner.download(&get_cover_path(&image)).await, image);
    assert_eq!(owner.download("/backup").await, b"backup");
}
