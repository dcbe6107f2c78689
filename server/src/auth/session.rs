use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::http::header::{AUTHORIZATION, HeaderName, HeaderValue};
use actix_web::middleware::Next;
use actix_web::{FromRequest, HttpMessage, HttpRequest, web};
use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::LocalBoxFuture;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::email::EmailAddress;
use crate::application::AppState;
use crate::http::ApiError;

pub const RENEWED_TOKEN_HEADER: HeaderName = HeaderName::from_static("x-session-token");
const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
/// Renewing on every request would turn each read into a write.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// One signed-in device. As a handler argument, it requires a valid bearer token.
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub expires_at: DateTime<Utc>,
}

impl Session {
    /// Also creates the account on the address's first sign-in.
    pub(super) async fn create(
        connection: &mut PgConnection,
        email: &EmailAddress,
    ) -> sqlx::Result<Self> {
        sqlx::query_as!(
            Self,
            "WITH account AS (
                 INSERT INTO users (email) VALUES ($1)
                 ON CONFLICT (email) DO UPDATE SET email = excluded.email
                 RETURNING id
             )
             INSERT INTO sessions (user_id, expires_at) SELECT id, $2 FROM account
             RETURNING id, user_id, expires_at",
            email.as_str(),
            Utc::now() + SESSION_LIFETIME,
        )
        .fetch_one(connection)
        .await
    }

    /// A database failure stays a `Database` error, because a 401 signs the device out.
    pub async fn ensure_active(&self, pool: &PgPool) -> Result<(), ApiError> {
        let row = sqlx::query!(
            "SELECT id FROM sessions WHERE id = $1 AND user_id = $2 AND expires_at > now()",
            self.id,
            self.user_id,
        )
        .fetch_optional(pool)
        .await?;
        row.map(drop).ok_or(ApiError::Unauthorized)
    }

    async fn renew(&mut self, pool: &PgPool) -> sqlx::Result<()> {
        self.expires_at = Utc::now() + SESSION_LIFETIME;
        sqlx::query!(
            "UPDATE sessions SET expires_at = $2 WHERE id = $1",
            self.id,
            self.expires_at,
        )
        .execute(pool)
        .await?;
        Ok(())
    }
}

/// Serialises the user's writes until the transaction ends. Fails if the account was deleted.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> Result<(), ApiError> {
    let row = sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    row.map(drop).ok_or(ApiError::Unauthorized)
}

struct RenewedToken(HeaderValue);

impl FromRequest for Session {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        Box::pin(authenticate_request(request.clone()))
    }
}

async fn authenticate_request(request: HttpRequest) -> Result<Session, ApiError> {
    let state = request
        .app_data::<web::Data<AppState>>()
        .context("AppState is not registered")?;
    let token = get_bearer_token(&request).ok_or(ApiError::Unauthorized)?;
    let mut session = state.token_keys.decode_token(token)?;
    session.ensure_active(&state.pool).await?;

    if session.expires_at - Utc::now() < SESSION_LIFETIME - RENEWAL_INTERVAL {
        session.renew(&state.pool).await?;
        let token = state.token_keys.encode_token(&session)?;
        let header_value = token.try_into().context("token is not a header value")?;
        request.extensions_mut().insert(RenewedToken(header_value));
    }
    Ok(session)
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let header = request.headers().get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

pub async fn attach_renewed_token(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, actix_web::Error> {
    let mut response = next.call(request).await?;
    let renewed_token = response.request().extensions_mut().remove();
    if let Some(RenewedToken(token)) = renewed_token {
        response.headers_mut().insert(RENEWED_TOKEN_HEADER, token);
    }
    Ok(response)
}
