use anyhow::Context;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::Session;
use crate::http::ApiError;

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    sid: Uuid,
    #[serde(with = "chrono::serde::ts_seconds")]
    exp: DateTime<Utc>,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> jsonwebtoken::errors::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn encode_token(&self, session: &Session) -> anyhow::Result<String> {
        let claims = Claims {
            sub: session.user_id,
            sid: session.id,
            exp: session.expires_at,
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .context("cannot sign the session token")
    }

    /// Checks the signature and expiry. `Session::ensure_active` checks for sign-out.
    pub fn decode_token(&self, token: &str) -> Result<Session, ApiError> {
        let claims = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map_err(|_| ApiError::Unauthorized)?
            .claims;
        Ok(Session {
            id: claims.sid,
            user_id: claims.sub,
            expires_at: claims.exp,
        })
    }
}
