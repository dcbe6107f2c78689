//! Sign-in by emailed code, and the sessions that it creates.

mod code;
mod code_hasher;
mod email;
mod mailer;
mod rate_limit;
pub mod routes;
mod session;
mod token;

pub use code_hasher::CodeHasher;
pub use mailer::Mailer;
pub use session::{RENEWED_TOKEN_HEADER, Session, attach_renewed_token, lock_user};
pub use token::TokenKeys;
