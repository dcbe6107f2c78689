//! Custom covers and backup files. Both live in PostgreSQL, so an instance keeps no state.

pub mod backup;
pub mod covers;
mod upload;

const BYTES_PER_MEGABYTE: usize = 1024 * 1024;
