use std::sync::Arc;

use argon2::password_hash::Error;
use argon2::{Argon2, PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

/// Argon2id with the default parameters, on a blocking thread. Each hash allocates 19 MiB, so only
/// one runs at a time.
pub struct CodeHasher(Arc<Semaphore>);

impl CodeHasher {
    pub fn new() -> Self {
        Self(Arc::new(Semaphore::new(1)))
    }

    /// Returns a PHC string.
    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        let hash = move || Argon2::default().hash_password(code.as_bytes());
        Ok(self.run_exclusively(hash).await??.to_string())
    }

    pub async fn is_matching_code(&self, code: String, code_hash: &str) -> anyhow::Result<bool> {
        let code_hash = code_hash.to_owned();
        let verify = move || Argon2::default().verify_password(code.as_bytes(), code_hash.as_str());
        match self.run_exclusively(verify).await? {
            Ok(()) => Ok(true),
            Err(Error::PasswordInvalid) => Ok(false),
            Err(error) => Err(error.into()),
        }
    }

    async fn run_exclusively<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.0.clone().acquire_owned().await?;
        let handle = tokio::task::spawn_blocking(move || {
            // The thread holds the permit, because it runs on when its request is cancelled.
            let _permit = permit;
            task()
        });
        Ok(handle.await?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn gives_standard_argon2_hashes() {
        let hasher = CodeHasher::new();
        for code in ["12345678", "87654321"] {
            let code_hash = hasher.hash_code(code.to_owned()).await.unwrap();

            let result = Argon2::default().verify_password(code.as_bytes(), code_hash.as_str());

            assert_eq!(result, Ok(()));
        }
    }
}
