//! One-time sign-in codes.

use sqlx::{PgConnection, PgPool};

use super::email::EmailAddress;

pub const CODE_LIFETIME_MINUTES: i32 = 10;
pub const MAX_ATTEMPTS: i32 = 5;
const CODE_LENGTH: usize = 8;

/// `rand`'s thread-local generator is cryptographically secure and seeded by the system.
pub fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| rand::random_range('0'..='9'))
        .collect()
}

/// Replaces the address's previous code.
pub async fn store_code(pool: &PgPool, email: &EmailAddress, code_hash: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        email.as_str(),
        code_hash,
        CODE_LIFETIME_MINUTES,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Counts an attempt and returns the active code's hash, in one statement so that parallel
/// attempts cannot exceed `MAX_ATTEMPTS`.
pub async fn claim_attempt(pool: &PgPool, email: &EmailAddress) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND expires_at > now() AND attempt_count < $2
         RETURNING code_hash",
        email.as_str(),
        MAX_ATTEMPTS,
    )
    .fetch_optional(pool)
    .await
}

/// Returns false if a parallel request used or replaced the code first.
pub async fn consume_code(
    connection: &mut PgConnection,
    email: &EmailAddress,
    code_hash: &str,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2",
        email.as_str(),
        code_hash,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
