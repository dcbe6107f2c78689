use futures_util::future::join_all;
use reqwest::{Method, Response};
use serde_json::json;

use crate::support::*;

/// Not digits, so it can never be the generated code.
const WRONG_CODE: &str = "wrong";

fn count_with_status(responses: &[Response], status: u16) -> usize {
    let matches = responses.iter().filter(|reply| reply.status() == status);
    matches.count()
}

async fn request_code_via_proxy(app: &TestApp, client_address: &str) -> Response {
    let request = app
        .create_client()
        .build_request(Method::POST, "/auth/code");
    let request = request.header("x-forwarded-for", client_address);
    let body = json!({ "email": EMAIL });
    request.json(&body).send().await.unwrap()
}

#[tokio::test]
async fn mailed_code_gives_a_working_token() {
    let (_app, device) = TestApp::start_signed_in().await;

    assert_eq!(device.get("/sync").await.status(), 200);
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    read_json(app.create_client().verify_code(EMAIL, &code).await).await;

    let response = app.create_client().verify_code(EMAIL, &code).await;

    assert_error(response, 400, "invalidCode").await;
}

#[tokio::test]
async fn code_works_once_when_sent_in_parallel() {
    let app = TestApp::start().await;
    let (client, code) = (app.create_client(), app.obtain_code(EMAIL).await);

    let responses = join_all((0..5).map(|_| client.verify_code(EMAIL, &code))).await;

    assert_eq!(count_with_status(&responses, 200), 1);
}

#[tokio::test]
async fn code_lasts_ten_minutes() {
    let app = TestApp::start().await;
    for (age, expected_status) in [("9 minutes", 200), ("10 minutes", 400)] {
        let code = app.obtain_code(EMAIL).await;
        app.database.advance_time(age).await;

        let response = app.create_client().verify_code(EMAIL, &code).await;

        assert_eq!(response.status(), expected_status, "{age}");
    }
}

#[tokio::test]
async fn code_allows_five_attempts() {
    let app = TestApp::start().await;
    let client = app.create_client();
    for (wrong_count, expected_status) in [(5, 400), (4, 200)] {
        let code = app.obtain_code(EMAIL).await;
        for _ in 0..wrong_count {
            let response = client.verify_code(EMAIL, WRONG_CODE).await;
            assert_error(response, 400, "invalidCode").await;
        }

        let response = client.verify_code(EMAIL, &code).await;

        assert_eq!(response.status(), expected_status, "{wrong_count}");
    }
}

#[tokio::test]
async fn parallel_wrong_attempts_stop_at_five() {
    let app = TestApp::start().await;
    let (client, code) = (app.create_client(), app.obtain_code(EMAIL).await);

    join_all((0..20).map(|_| client.verify_code(EMAIL, WRONG_CODE))).await;

    let exhausted_codes = "sign_in_codes WHERE attempt_count = 5";
    assert_eq!(app.database.count_rows(exhausted_codes).await, 1);
    assert_error(client.verify_code(EMAIL, &code).await, 400, "invalidCode").await;
}

#[tokio::test]
async fn code_fails_for_another_address() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    app.obtain_code(OTHER_EMAIL).await;

    let response = app.create_client().verify_code(OTHER_EMAIL, &code).await;

    assert_error(response, 400, "invalidCode").await;
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let app = TestApp::start().await;
    let first_code = app.obtain_code(EMAIL).await;
    app.obtain_code(EMAIL).await;

    let response = app.create_client().verify_code(EMAIL, &first_code).await;

    assert_error(response, 400, "invalidCode").await;
}

#[tokio::test]
async fn code_is_stored_as_an_argon2_hash() {
    let app = TestApp::start().await;

    app.obtain_code(EMAIL).await;

    let hashed_codes = "sign_in_codes WHERE code_hash LIKE '$argon2id$%'";
    assert_eq!(app.database.count_rows(hashed_codes).await, 1);
}

#[tokio::test]
async fn letter_case_and_spaces_name_the_same_account() {
    let (app, _device) = TestApp::start_signed_in().await;
    let client = app.create_client();
    client.request_code(" Collector@Example.COM ").await;
    let code = app.inbox.read_latest_code(EMAIL);

    read_json(client.verify_code("COLLECTOR@example.com", &code).await).await;

    assert_eq!(app.database.count_rows("users").await, 1);
}

#[tokio::test]
async fn invalid_address_gets_no_mail() {
    let app = TestApp::start().await;
    for email in [
        "collector@example.com\r\nBcc: other@example.com",
        "collector@example.com\n",
        "collector\0@example.com",
        "collector@example.com, other@example.com",
        "\"collector\"@example.com",
        "collector",
        "",
        &format!("{}@example.com", "a".repeat(250)),
    ] {
        let response = app.create_client().request_code(email).await;

        assert_error(response, 400, "invalidEmail").await;
    }
    assert_eq!(app.inbox.count_mails(), 0);
}

#[tokio::test]
async fn caller_learns_that_smtp_is_down() {
    let app = TestApp::start().await;
    app.inbox.set_offline(true);

    let response = app.create_client().request_code(EMAIL).await;

    assert_error(response, 503, "mailUnavailable").await;
}

#[tokio::test]
async fn failed_send_keeps_the_previous_code() {
    let app = TestApp::start().await;
    let (client, code) = (app.create_client(), app.obtain_code(EMAIL).await);
    app.inbox.set_offline(true);

    client.request_code(EMAIL).await;

    assert_eq!(client.verify_code(EMAIL, &code).await.status(), 200);
}

#[tokio::test]
async fn failed_sends_do_not_count_against_the_address() {
    let app = TestApp::start().await;
    let client = app.create_client();
    app.inbox.set_offline(true);
    join_all((0..5).map(|_| client.request_code(EMAIL))).await;
    app.inbox.set_offline(false);

    assert_eq!(client.request_code(EMAIL).await.status(), 202);
}

#[tokio::test]
async fn address_gets_five_codes_an_hour_across_instances() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let clients = [app.create_client(), Client::new(&second_instance)];

    let responses = join_all((0..8).map(|index| clients[index % 2].request_code(EMAIL))).await;

    assert_eq!(count_with_status(&responses, 429), 3);
    assert_eq!(app.inbox.count_mails(), 5);
}

#[tokio::test]
async fn rate_limit_ends_after_retry_after() {
    let app = TestApp::start_with(&[("CLIENT_CODES_PER_HOUR", "1")]).await;
    app.obtain_code(EMAIL).await;
    let response = app.create_client().request_code(OTHER_EMAIL).await;
    let retry_after = response.headers()["retry-after"].to_str().unwrap();
    let delay = format!("{retry_after} seconds");
    assert_error(response, 429, "rateLimited").await;

    app.database.advance_time(&delay).await;

    let response = app.create_client().request_code(OTHER_EMAIL).await;
    assert_eq!(response.status(), 202);
}

#[tokio::test]
async fn client_attempts_are_limited() {
    let app = TestApp::start_with(&[("CLIENT_CODES_PER_HOUR", "1")]).await;
    let client = app.create_client();
    join_all((0..5).map(|_| client.verify_code(EMAIL, WRONG_CODE))).await;

    let response = client.verify_code(OTHER_EMAIL, WRONG_CODE).await;

    assert_error(response, 429, "rateLimited").await;
}

#[tokio::test]
async fn forwarded_address_counts_only_from_a_trusted_proxy() {
    for (proxies, expected_status) in [("", 429), ("127.0.0.1", 202)] {
        let settings = [("CLIENT_CODES_PER_HOUR", "1"), ("TRUSTED_PROXIES", proxies)];
        let app = TestApp::start_with(&settings).await;
        request_code_via_proxy(&app, "192.0.2.1").await;

        let response = request_code_via_proxy(&app, "192.0.2.2").await;

        assert_eq!(response.status(), expected_status, "{proxies}");
    }
}
