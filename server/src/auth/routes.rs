use actix_web::{HttpRequest, HttpResponse, delete, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Session;
use super::code::{claim_attempt, consume_code, generate_code, store_code};
use super::email::EmailAddress;
use super::rate_limit::RateLimit;
use crate::application::AppState;
use crate::http::{ApiError, ErrorBody, get_client_network};
use crate::live::{Event, publish_event};

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    /// Compared without letter case or surrounding spaces.
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct VerifyRequest {
    email: String,
    /// The eight digits from the mail.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyResponse {
    /// The bearer token. A later response's `X-Session-Token` header replaces it.
    token: String,
    user_id: Uuid,
}

/// Mail a sign-in code.
///
/// The code works once, for 10 minutes and five attempts, and replaces the previous code.
#[utoipa::path(
    tag = "account",
    security(()),
    responses(
        (status = 202, description = "The mail was sent, whether or not the address has an account."),
        (status = 400, description = "`invalidEmail` or `malformedRequest`.", body = ErrorBody),
        (status = 429, description = "`rateLimited`, for this email address or client address.", body = ErrorBody,
            headers(("Retry-After" = u32, description = "Seconds."))),
        (status = 503, description = "`mailUnavailable`: no mail was sent. Or `serviceUnavailable`.", body = ErrorBody),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[post("/auth/code")]
pub async fn request_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<CodeRequest>,
) -> Result<HttpResponse, ApiError> {
    let email = EmailAddress::parse(&body.email)?;
    let client = get_client_network(&request, &state.settings.trusted_proxies);
    RateLimit::for_codes_from_client(client, state.settings.client_codes_per_hour)
        .count_request(&state.pool)
        .await?;
    let email_limit = RateLimit::for_codes_to_email(&email);
    email_limit.count_request(&state.pool).await?;

    let code = generate_code();
    let code_hash = state.code_hasher.hash_code(code.clone()).await?;
    // A failed send neither replaces the previous code nor uses up the address's allowance.
    if let Err(error) = state.mailer.send_code(&email, &code).await {
        email_limit.discard_last_request(&state.pool).await?;
        return Err(error);
    }
    store_code(&state.pool, &email, &code_hash).await?;
    Ok(HttpResponse::Accepted().finish())
}

/// Exchange a sign-in code for a session.
#[utoipa::path(
    tag = "account",
    security(()),
    responses(
        (status = 200, description = "Signed in. The first sign-in creates the account.", body = VerifyResponse),
        (status = 400, description = "`invalidCode` for a wrong, expired or missing code. Or `invalidEmail`.", body = ErrorBody),
        (status = 429, description = "`rateLimited`, for this client address.", body = ErrorBody,
            headers(("Retry-After" = u32, description = "Seconds."))),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[post("/auth/verify")]
pub async fn verify_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<VerifyRequest>,
) -> Result<web::Json<VerifyResponse>, ApiError> {
    let VerifyRequest { email, code } = body.into_inner();
    let email = EmailAddress::parse(&email)?;
    let client = get_client_network(&request, &state.settings.trusted_proxies);
    RateLimit::for_attempts_from_client(client, state.settings.client_codes_per_hour)
        .count_request(&state.pool)
        .await?;

    let code_hash = claim_attempt(&state.pool, &email)
        .await?
        .ok_or(ApiError::InvalidCode)?;
    if !state.code_hasher.is_matching_code(code, &code_hash).await? {
        return Err(ApiError::InvalidCode);
    }

    let mut transaction = state.pool.begin().await?;
    if !consume_code(&mut transaction, &email, &code_hash).await? {
        return Err(ApiError::InvalidCode);
    }
    let session = Session::create(&mut transaction, &email).await?;
    let token = state.token_keys.encode_token(&session)?;
    transaction.commit().await?;
    Ok(web::Json(VerifyResponse {
        token,
        user_id: session.user_id,
    }))
}

/// Sign this device out.
#[utoipa::path(
    tag = "account",
    responses(
        (status = 204, description = "The session has ended."),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[delete("/auth/session")]
pub async fn sign_out(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    publish_event(&mut transaction, session.user_id, Event::SessionEnded).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete the account, with its collection, covers, backup and sessions.
#[utoipa::path(
    tag = "account",
    responses(
        (status = 204, description = "The account is deleted and every device is signed out."),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[delete("/account")]
pub async fn delete_account(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    // The code goes first, which is the order in which `verify_code` takes the two locks.
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)",
        session.user_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", session.user_id)
        .execute(&mut *transaction)
        .await?;
    publish_event(&mut transaction, session.user_id, Event::SessionEnded).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
