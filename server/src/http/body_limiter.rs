use std::time::Duration;

use tokio::sync::{Semaphore, SemaphorePermit};
use tokio::time::timeout;

use super::ApiError;

const MAX_BUFFERED_BODIES: usize = 16;
const PERMIT_TIMEOUT: Duration = Duration::from_secs(30);
/// Stops a stalled client from keeping its permit.
const READ_TIMEOUT: Duration = Duration::from_secs(60);

/// Bounds how many large request bodies are in memory. The other requests wait, unread.
pub struct BodyLimiter(Semaphore);

impl BodyLimiter {
    pub fn new() -> Self {
        Self(Semaphore::new(MAX_BUFFERED_BODIES))
    }

    /// Keep the permit for as long as the body is in memory.
    pub async fn read_body<T>(
        &self,
        read: impl Future<Output = Result<T, ApiError>>,
    ) -> Result<(T, SemaphorePermit<'_>), ApiError> {
        let Ok(Ok(permit)) = timeout(PERMIT_TIMEOUT, self.0.acquire()).await else {
            return Err(ApiError::Overloaded);
        };
        let body = timeout(READ_TIMEOUT, read)
            .await
            .map_err(|_| ApiError::malformed("the body did not arrive in time"))??;
        Ok((body, permit))
    }
}

#[cfg(test)]
mod tests {
    use std::future::{pending, ready};

    use super::*;

    #[tokio::test(start_paused = true)]
    async fn refuses_a_body_while_every_permit_stays_in_use() {
        let limiter = BodyLimiter::new();
        let _permits = limiter.0.acquire_many(MAX_BUFFERED_BODIES as u32).await;

        let result = limiter.read_body(ready(Ok(()))).await;

        assert!(matches!(result, Err(ApiError::Overloaded)));
    }

    #[tokio::test(start_paused = true)]
    async fn releases_the_permit_of_a_stalled_body() {
        let limiter = BodyLimiter::new();

        let result = limiter.read_body::<()>(pending()).await;

        assert!(matches!(result, Err(ApiError::MalformedRequest(_))));
        assert_eq!(limiter.0.available_permits(), MAX_BUFFERED_BODIES);
    }
}
