use reqwest::multipart::Form;
use reqwest::{Method, Response};

use crate::support::*;

const ALLOW_ORIGIN_HEADER: &str = "access-control-allow-origin";
const PREVIEW_ORIGIN: &str = "http://localhost:8081";

async fn pull_from_origin(app: &TestApp, origin: &str) -> Response {
    let request = app.create_client().build_request(Method::GET, "/sync");
    request.header("origin", origin).send().await.unwrap()
}

#[tokio::test]
async fn oversized_body_is_refused_before_it_is_sent() {
    let (_app, device) = TestApp::start_signed_in().await;
    for (method, path, length) in [
        ("POST", "/auth/code", 5000),
        ("POST", "/sync", 17 << 20),
        ("PUT", &get_cover_path(b""), 6 << 20),
        ("PUT", "/backup", 501 << 20),
    ] {
        let request = RawRequest::send_head(&device, method, path, length).await;

        let response = request.read_response().await;

        assert!(response.starts_with("HTTP/1.1 413"), "{response}");
        assert!(response.contains(r#""code":"payloadTooLarge""#));
    }
}

#[tokio::test]
async fn malformed_request_gets_the_shared_error_shape() {
    let (_app, device) = TestApp::start_signed_in().await;
    let put_backup = || device.build_request(Method::PUT, "/backup");
    let wrong_form = Form::new().text("other", "content");
    for response in [
        device.post("/auth/code", "{").await,
        device.post("/auth/verify", r#"{"email":1}"#).await,
        device.post("/sync", r#"{"records":[{"id":"#).await,
        device.post("/sync", r#"{"records":{}}"#).await,
        device.post("/sync", "[".repeat(100_000)).await,
        device.get("/sync?since=yesterday").await,
        device.get("/sync/events").await,
        device.get("/covers/%00").await,
        put_backup().body("not multipart").send().await.unwrap(),
        put_backup().multipart(wrong_form).send().await.unwrap(),
    ] {
        assert_error(response, 400, "malformedRequest").await;
    }
}

#[tokio::test]
async fn unknown_route_gets_the_shared_error_shape() {
    let app = TestApp::start().await;
    let client = app.create_client();
    for response in [client.get("/records").await, client.delete("/sync").await] {
        assert_error(response, 404, "notFound").await;
    }
}

#[tokio::test]
async fn only_a_large_body_closes_the_connection() {
    let (_app, device) = TestApp::start_signed_in().await;
    for (record_count, is_close_expected) in [(1, false), (200, true)] {
        let batch = create_batch("records", &create_rows(record_count, create_record));

        let response = device.post("/sync", batch).await;

        let header = response.headers().get("connection");
        assert_eq!(
            header.is_some_and(|value| value == "close"),
            is_close_expected
        );
    }
}

#[tokio::test]
async fn cors_is_off_by_default() {
    let app = TestApp::start().await;

    let response = pull_from_origin(&app, PREVIEW_ORIGIN).await;

    assert!(!response.headers().contains_key(ALLOW_ORIGIN_HEADER));
}

#[tokio::test]
async fn cors_allows_only_listed_origins() {
    let app = TestApp::start_with(&[("CORS_ORIGINS", PREVIEW_ORIGIN)]).await;

    let listed = pull_from_origin(&app, PREVIEW_ORIGIN).await;
    let unlisted = pull_from_origin(&app, "http://localhost:9999").await;

    assert_eq!(listed.headers()[ALLOW_ORIGIN_HEADER], PREVIEW_ORIGIN);
    assert!(!unlisted.headers().contains_key(ALLOW_ORIGIN_HEADER));
}

#[tokio::test]
async fn cors_exposes_the_renewal_and_retry_headers() {
    let app = TestApp::start_with(&[("CORS_ORIGINS", PREVIEW_ORIGIN)]).await;

    let response = pull_from_origin(&app, PREVIEW_ORIGIN).await;

    let header = &response.headers()["access-control-expose-headers"];
    let mut names: Vec<_> = header.to_str().unwrap().split(", ").collect();
    names.sort_unstable();
    assert_eq!(names, ["retry-after", "x-session-token"]);
}
