use crate::support::*;

#[tokio::test]
async fn backup_of_several_chunks_comes_back_unchanged() {
    let (_app, device) = TestApp::start_signed_in().await;
    let content: Vec<u8> = (0..1_000_000_u32).flat_map(u32::to_le_bytes).collect();

    assert_eq!(device.upload("/backup", &content).await.status(), 204);

    assert!(device.download("/backup").await == content);
}

#[tokio::test]
async fn upload_replaces_the_previous_backup() {
    let (_app, device) = TestApp::start_signed_in().await;
    device.upload("/backup", b"first").await;

    device.upload("/backup", b"second").await;

    assert_eq!(device.download("/backup").await, b"second");
}

#[tokio::test]
async fn backup_is_never_applied() {
    let (app, device) = TestApp::start_signed_in().await;
    let content = create_mixed_batch().to_string();

    device.upload("/backup", content.as_bytes()).await;

    assert_eq!(app.database.count_rows("records").await, 0);
}

#[tokio::test]
async fn interrupted_upload_keeps_the_previous_backup() {
    let (app, device) = TestApp::start_signed_in().await;
    device.upload("/backup", b"first").await;

    RawRequest::begin_backup(&app, &device).await.abort().await;

    assert_eq!(device.download("/backup").await, b"first");
}

#[tokio::test]
async fn empty_file_keeps_the_previous_backup() {
    let (_app, device) = TestApp::start_signed_in().await;
    device.upload("/backup", b"first").await;

    let response = device.upload("/backup", b"").await;

    assert_error(response, 400, "malformedRequest").await;
    assert_eq!(device.download("/backup").await, b"first");
}

#[tokio::test]
async fn later_upload_supersedes_one_in_progress() {
    let (app, device) = TestApp::start_signed_in().await;
    let first_upload = RawRequest::begin_backup(&app, &device).await;
    device.upload("/backup", b"second").await;

    let response = first_upload.finish_backup().await;

    assert!(response.contains("uploadSuperseded"), "{response}");
    assert_eq!(device.download("/backup").await, b"second");
}
