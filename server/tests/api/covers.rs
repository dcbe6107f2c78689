use futures_util::future::join_all;

use crate::support::*;

const MEGABYTE: usize = 1024 * 1024;

#[tokio::test]
async fn cover_at_the_size_limit_comes_back_unchanged() {
    let (_app, device) = TestApp::start_signed_in().await;
    let image = create_png(5 * MEGABYTE);

    device.store_cover(&image).await;

    assert!(device.download(&get_cover_path(&image)).await == image);
}

#[tokio::test]
async fn cover_past_the_size_limit_is_refused() {
    let (_app, device) = TestApp::start_signed_in().await;
    let image = create_png(5 * MEGABYTE + 1);

    let response = device.upload(&get_cover_path(&image), &image).await;

    assert_error(response, 413, "payloadTooLarge").await;
}

#[tokio::test]
async fn content_type_follows_the_content() {
    let (_app, device) = TestApp::start_signed_in().await;
    for (image, expected_type) in [
        (b"\xff\xd8\xff\xe0\0\x10JFIF\0".to_vec(), "image/jpeg"),
        (create_png(100), "image/png"),
        (b"RIFF\x24\0\0\0WEBPVP8 ".to_vec(), "image/webp"),
    ] {
        device.store_cover(&image).await;

        let response = device.get(&get_cover_path(&image)).await;

        assert_eq!(response.headers()["content-type"], expected_type);
    }
}

#[tokio::test]
async fn other_content_is_refused() {
    let (_app, device) = TestApp::start_signed_in().await;
    for content in [&b"GIF89a\x01\0\x01\0"[..], b"<svg></svg>", b""] {
        let response = device.upload(&get_cover_path(content), content).await;

        assert_error(response, 415, "unsupportedImage").await;
    }
}

#[tokio::test]
async fn content_must_match_the_hash() {
    let (_app, device) = TestApp::start_signed_in().await;
    let path = get_cover_path(&create_png(100));

    let response = device.upload(&path, &create_png(101)).await;

    assert_error(response, 400, "hashMismatch").await;
}

#[tokio::test]
async fn parallel_uploads_stop_at_the_quota() {
    let app = TestApp::start_with(&[("COVER_QUOTA_MB", "1")]).await;
    let device = app.sign_in(EMAIL).await;
    let images = (0..6).map(|index| create_png(400_000 + index));

    let uploads = images.map(async |image| device.upload(&get_cover_path(&image), &image).await);
    let mut responses = join_all(uploads).await;

    responses.sort_by_key(|response| response.status());
    assert_eq!(app.database.count_rows("covers").await, 2);
    assert_error(responses.pop().unwrap(), 413, "quotaExceeded").await;
}

#[tokio::test]
async fn repeated_upload_succeeds_at_the_quota() {
    let app = TestApp::start_with(&[("COVER_QUOTA_MB", "1")]).await;
    let (device, image) = (app.sign_in(EMAIL).await, create_png(MEGABYTE));
    device.store_cover(&image).await;

    let response = device.upload(&get_cover_path(&image), &image).await;

    assert_eq!(response.status(), 204);
}
