//! Sliding one-hour limits. They live in PostgreSQL so that all instances share them.

use std::num::NonZeroU16;

use ipnet::IpNet;
use sha2::{Digest, Sha256};
use sqlx::PgPool;

use super::code::MAX_ATTEMPTS;
use super::email::EmailAddress;
use crate::http::ApiError;

const EMAIL_CODES_PER_HOUR: i64 = 5;

pub struct RateLimit {
    key_hash: Vec<u8>,
    max_requests: i64,
}

impl RateLimit {
    pub fn for_codes_to_email(email: &EmailAddress) -> Self {
        Self::new(&format!("email {}", email.as_str()), EMAIL_CODES_PER_HOUR)
    }

    pub fn for_codes_from_client(client: IpNet, codes_per_hour: NonZeroU16) -> Self {
        Self::new(&format!("codes {client}"), codes_per_hour.get().into())
    }

    pub fn for_attempts_from_client(client: IpNet, codes_per_hour: NonZeroU16) -> Self {
        let max_requests = i64::from(codes_per_hour.get()) * i64::from(MAX_ATTEMPTS);
        Self::new(&format!("attempts {client}"), max_requests)
    }

    fn new(key: &str, max_requests: i64) -> Self {
        Self {
            key_hash: Sha256::digest(key).to_vec(),
            max_requests,
        }
    }

    /// Counts one request, or fails with `RateLimited` and counts nothing.
    pub async fn count_request(&self, pool: &PgPool) -> Result<(), ApiError> {
        let result = sqlx::query!(
            "INSERT INTO rate_limits AS stored (key_hash, expiry_times)
             VALUES ($1, ARRAY[now() + interval '1 hour'])
             ON CONFLICT (key_hash) DO UPDATE
             SET expiry_times =
                 ARRAY(SELECT expiry FROM unnest(stored.expiry_times) expiry WHERE expiry > now())
                 || excluded.expiry_times
             WHERE (SELECT count(*) FROM unnest(stored.expiry_times) expiry WHERE expiry > now()) < $2",
            self.key_hash,
            self.max_requests,
        )
        .execute(pool)
        .await?;
        if result.rows_affected() == 1 {
            return Ok(());
        }

        let retry_after_seconds = sqlx::query_scalar!(
            r#"SELECT greatest(ceil(extract(epoch FROM min(expiry) - now())), 1)::integer AS "seconds!"
               FROM rate_limits, unnest(expiry_times) expiry
               WHERE key_hash = $1 AND expiry > now()"#,
            self.key_hash,
        )
        .fetch_one(pool)
        .await?;
        Err(ApiError::RateLimited {
            retry_after_seconds,
        })
    }

    pub async fn discard_last_request(&self, pool: &PgPool) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET expiry_times = expiry_times[:cardinality(expiry_times) - 1]
             WHERE key_hash = $1",
            self.key_hash,
        )
        .execute(pool)
        .await?;
        Ok(())
    }
}
