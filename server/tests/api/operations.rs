use crate::support::*;

#[test]
fn committed_openapi_document_is_current() {
    let is_current =
        sleevepick_server::render_openapi().unwrap() == include_str!("../../openapi.json");

    assert!(is_current, "run `cargo run --bin openapi > openapi.json`");
}

#[tokio::test]
async fn weak_setting_stops_start_up_and_is_named() {
    let (database, inbox) = (TestDatabase::create().await, Inbox::start().await);
    let mut command = ServerProcess::create_command(&database.url, &inbox.url);

    let output = with_timeout(command.env("JWT_SECRET", "secret").output()).await;

    let output = output.unwrap();
    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stdout).contains("JWT_SECRET must be"));
}

#[tokio::test]
async fn instances_can_start_together_on_an_empty_database() {
    let (database, inbox) = (TestDatabase::create().await, Inbox::start().await);
    let start_instance = || ServerProcess::start(&database.url, &inbox.url, &[]);

    let (first, second) = tokio::join!(start_instance(), start_instance());

    for server in [first, second] {
        assert_eq!(Client::new(&server).get("/health").await.status(), 200);
    }
}

#[tokio::test]
async fn database_outage_is_a_503_on_every_kind_of_route() {
    let (app, device) = TestApp::start_signed_in().await;
    let (server, proxy) = app.start_instance_behind_proxy().await;
    let device = device.with_server(&server);

    proxy.set_offline(true);

    for response in [
        device.get("/health").await,
        device.get("/sync").await,
        device.post("/sync", create_mixed_batch()).await,
        device.get("/backup").await,
        device.request_code(EMAIL).await,
        device.verify_code(EMAIL, "00000000").await,
    ] {
        assert_error(response, 503, "serviceUnavailable").await;
    }
}

#[tokio::test]
async fn server_recovers_from_a_database_outage_without_a_restart() {
    let (app, device) = TestApp::start_signed_in().await;
    let (server, proxy) = app.start_instance_behind_proxy().await;
    let (device, batch) = (device.with_server(&server), create_mixed_batch());
    proxy.set_offline(true);
    assert_eq!(device.post("/sync", &batch).await.status(), 503);

    proxy.set_offline(false);

    device.push(&batch).await;
    assert_eq!(extract_batch(&device.pull().await), batch);
}

#[tokio::test]
async fn shutdown_finishes_a_request_in_progress() {
    let (mut app, device) = TestApp::start_signed_in().await;
    let upload = RawRequest::begin_backup(&app, &device).await;

    app.server.begin_shutdown().await;

    let response = upload.finish_backup().await;
    assert!(response.starts_with("HTTP/1.1 204"), "{response}");
    assert!(app.server.wait_for_exit().await.success());
}

#[tokio::test]
async fn shutdown_refuses_new_requests() {
    let (app, device) = TestApp::start_signed_in().await;
    let _upload = RawRequest::begin_backup(&app, &device).await;

    app.server.begin_shutdown().await;

    assert_error(device.get("/health").await, 503, "serviceUnavailable").await;
}

#[tokio::test]
async fn logs_hold_no_personal_data() {
    let (app, device) = TestApp::start_signed_in().await;
    let image = create_png(100);
    device.push_record(&create_record()).await;
    device.store_cover(&image).await;
    device.get(&format!("/sync?since={EMAIL}")).await;
    device.post("/sync", r#"{"records":"Nina Simone"}"#).await;
    app.inbox.refuse_recipients();
    device.request_code(EMAIL).await;

    app.server.wait_for_log("request failed").await;

    let logs = app.server.read_logs();
    assert!(logs.contains(r#""route":"/covers/{sha256}""#));
    for private_text in [
        EMAIL,
        &app.inbox.read_latest_code(EMAIL),
        &device.token.unwrap(),
        &hash_cover(&image),
        "Nina Simone",
    ] {
        assert!(!logs.contains(private_text), "{private_text}");
    }
}
