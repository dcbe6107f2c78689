//! Sleevepick's sync server: email sign-in, collection sync, covers, backups and live updates.

mod auth;
mod files;
mod http;
mod live;

pub mod application;
pub mod jobs;
pub mod model;
pub mod settings;
pub mod sync;

pub use http::openapi::render_openapi;
