use chrono::{TimeDelta, Utc};
use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};

use crate::support::*;

const RENEWED_TOKEN_HEADER: &str = "x-session-token";

fn read_claims(device: &Client) -> Value {
    jsonwebtoken::dangerous::insecure_decode_claims(device.token.as_ref().unwrap()).unwrap()
}

fn sign_claims(claims: &Value, secret: &str) -> String {
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
}

fn with_remaining_lifetime(device: &Client, lifetime: TimeDelta) -> Client {
    let expiry = json!({ "exp": (Utc::now() + lifetime).timestamp() });
    let claims = with_changes(&read_claims(device), expiry);
    device.with_token(&sign_claims(&claims, JWT_SECRET))
}

async fn assert_unauthorized_everywhere(client: &Client) {
    let image = create_png(100);
    let cover_path = get_cover_path(&image);
    for response in [
        client.get("/sync").await,
        client.post("/sync", create_mixed_batch()).await,
        client.get(&cover_path).await,
        client.upload(&cover_path, &image).await,
        client.get("/backup").await,
        client.upload("/backup", b"backup").await,
        client.delete("/auth/session").await,
        client.delete("/account").await,
    ] {
        assert_error(response, 401, "unauthorized").await;
    }
}

#[tokio::test]
async fn missing_token_is_unauthorized() {
    let app = TestApp::start().await;

    assert_unauthorized_everywhere(&app.create_client()).await;
}

#[tokio::test]
async fn token_is_unauthorized_seconds_after_expiry() {
    let (_app, device) = TestApp::start_signed_in().await;

    let expired = with_remaining_lifetime(&device, TimeDelta::seconds(-2));

    assert_unauthorized_everywhere(&expired).await;
}

#[tokio::test]
async fn altered_token_is_unauthorized() {
    let (app, device) = TestApp::start_signed_in().await;
    let other_token = app.sign_in(OTHER_EMAIL).await.token.unwrap();
    let (other_content, _) = other_token.rsplit_once('.').unwrap();
    let (_, signature) = device.token.as_ref().unwrap().rsplit_once('.').unwrap();

    let altered = device.with_token(&format!("{other_content}.{signature}"));

    assert_unauthorized_everywhere(&altered).await;
}

#[tokio::test]
async fn token_signed_with_another_secret_is_unauthorized() {
    let (_app, device) = TestApp::start_signed_in().await;

    let token = sign_claims(&read_claims(&device), &JWT_SECRET.to_uppercase());

    assert_unauthorized_everywhere(&device.with_token(&token)).await;
}

#[tokio::test]
async fn signed_out_token_is_unauthorized() {
    let (_app, device) = TestApp::start_signed_in().await;

    assert_eq!(device.delete("/auth/session").await.status(), 204);

    assert_unauthorized_everywhere(&device).await;
}

#[tokio::test]
async fn sign_out_leaves_other_devices_signed_in() {
    let (app, phone) = TestApp::start_signed_in().await;
    let tablet = app.sign_in(EMAIL).await;

    phone.delete("/auth/session").await;

    assert_eq!(tablet.get("/sync").await.status(), 200);
}

#[tokio::test]
async fn unused_session_lasts_ninety_days() {
    let app = TestApp::start().await;
    for (age, expected_status) in [("89 days", 200), ("90 days", 401)] {
        let device = app.sign_in(EMAIL).await;

        app.database.advance_time(age).await;

        assert_eq!(device.get("/sync").await.status(), expected_status, "{age}");
    }
}

#[tokio::test]
async fn new_token_is_not_renewed() {
    let (_app, device) = TestApp::start_signed_in().await;

    let response = device.get("/sync").await;

    assert!(!response.headers().contains_key(RENEWED_TOKEN_HEADER));
}

#[tokio::test]
async fn use_renews_the_session_for_ninety_days() {
    let (app, device) = TestApp::start_signed_in().await;
    app.database.advance_time("80 days").await;
    let aged = with_remaining_lifetime(&device, TimeDelta::days(10));

    let response = aged.get("/sync").await;

    let renewed = device.with_token(response.headers()[RENEWED_TOKEN_HEADER].to_str().unwrap());
    let min_expiry = (Utc::now() + TimeDelta::days(89)).timestamp();
    assert!(read_claims(&renewed)["exp"].as_i64().unwrap() > min_expiry);
    app.database.advance_time("89 days").await;
    assert_eq!(renewed.get("/sync").await.status(), 200);
}
