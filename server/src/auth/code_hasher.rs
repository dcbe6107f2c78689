use std::sync::Arc;

use anyhow::Context;
use argon2::password_hash::phc::{Output, PasswordHash, Salt};
use argon2::{Algorithm, Argon2, Block, Params, Version};
use tokio::sync::Mutex;

/// Argon2id with the default parameters, one hash at a time, on a blocking thread.
///
/// All hashes share one 19 MiB buffer. `Argon2::hash_password` allocates a buffer for each hash,
/// and glibc keeps most of them resident: hundreds of megabytes after a burst of sign-ins.
pub struct CodeHasher {
    memory: Arc<Mutex<Vec<Block>>>,
}

impl CodeHasher {
    pub fn new() -> Self {
        let blocks = vec![Block::default(); Params::DEFAULT.block_count()];
        Self {
            memory: Arc::new(Mutex::new(blocks)),
        }
    }

    /// Returns a PHC string.
    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        let salt = Salt::generate();
        let hash = PasswordHash {
            algorithm: Algorithm::default().ident(),
            version: Some(Version::default().into()),
            params: Params::DEFAULT.try_into()?,
            salt: Some(salt),
            hash: Some(self.compute_output(code, salt).await?),
        };
        Ok(hash.to_string())
    }

    pub async fn is_matching_code(&self, code: String, code_hash: &str) -> anyhow::Result<bool> {
        let stored = PasswordHash::new(code_hash)?;
        let salt = stored.salt.context("code_hash has no salt")?;
        // `Output` compares in constant time.
        Ok(Some(self.compute_output(code, salt).await?) == stored.hash)
    }

    async fn compute_output(&self, code: String, salt: Salt) -> anyhow::Result<Output> {
        let mut memory = self.memory.clone().lock_owned().await;
        tokio::task::spawn_blocking(move || {
            let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
            Argon2::default().hash_password_into_with_memory(
                code.as_bytes(),
                &salt,
                &mut output,
                &mut *memory,
            )?;
            Ok(Output::new(&output)?)
        })
        .await?
    }
}

#[cfg(test)]
mod tests {
    use argon2::PasswordVerifier;

    use super::*;

    #[tokio::test]
    async fn reused_buffer_gives_standard_argon2_hashes() {
        let hasher = CodeHasher::new();
        for code in ["12345678", "87654321"] {
            let code_hash = hasher.hash_code(code.to_owned()).await.unwrap();

            let result = Argon2::default().verify_password(code.as_bytes(), code_hash.as_str());

            assert_eq!(result, Ok(()));
        }
    }
}
