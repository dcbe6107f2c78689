use lettre::Address;

use crate::http::ApiError;

const MAX_ADDRESS_BYTES: usize = 254;

/// A trimmed, lower-case address that is safe in a mail header. It has no `Debug`, to keep it out
/// of logs.
pub struct EmailAddress(Address);

impl EmailAddress {
    pub fn parse(text: &str) -> Result<Self, ApiError> {
        // Quoted local parts and IP literals are legal, but they give one mailbox many spellings.
        let is_forbidden = |character: char| character.is_control() || "\"[".contains(character);
        let normalized = text.trim().to_lowercase();
        if text.contains(is_forbidden) || normalized.len() > MAX_ADDRESS_BYTES {
            return Err(ApiError::InvalidEmail);
        }
        let address = normalized.parse().map_err(|_| ApiError::InvalidEmail)?;
        Ok(Self(address))
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn as_address(&self) -> &Address {
        &self.0
    }
}
