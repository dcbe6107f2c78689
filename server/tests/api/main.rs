//! Tests the server binary over real HTTP, PostgreSQL and SMTP, all on loopback.

mod account;
mod backup;
mod covers;
mod jobs;
mod live_updates;
mod operations;
mod pull;
mod push;
mod requests;
mod sessions;
mod sign_in;
mod support;
mod user_isolation;
