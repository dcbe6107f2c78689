use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use uuid::Uuid;

const SHA256_HEX_LENGTH: usize = 64;
const MAX_GENRE_LENGTH: usize = 100;

/// The wire name of the first field that breaks a rule.
#[derive(Debug)]
pub struct InvalidField(pub &'static str);

pub trait SyncRow: DeserializeOwned {
    fn id(&self) -> Uuid;

    fn validate(&self, now: DateTime<Utc>) -> Result<(), InvalidField>;
}

pub(super) fn check_field(name: &'static str, is_valid: bool) -> Result<(), InvalidField> {
    is_valid.then_some(()).ok_or(InvalidField(name))
}

/// `length` counts code points. PostgreSQL cannot store a NUL.
pub(super) fn is_valid_text(text: &str, length: RangeInclusive<usize>) -> bool {
    length.contains(&text.chars().count()) && !text.contains('\0')
}

pub(super) fn is_valid_genre_list(genres: &[String], max_count: usize) -> bool {
    let is_valid_genre = |genre: &String| is_valid_text(genre, 1..=MAX_GENRE_LENGTH);
    genres.len() <= max_count && genres.iter().all(is_valid_genre)
}

/// Matches JavaScript's `trim`, which differs from Rust's in U+0085 and U+FEFF.
pub(super) fn is_blank(text: &str) -> bool {
    text.chars().all(|character| match character {
        '\u{85}' => false,
        '\u{feff}' => true,
        _ => character.is_whitespace(),
    })
}

pub fn is_sha256_hex(text: &str) -> bool {
    let is_lower_hex = |byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f');
    text.len() == SHA256_HEX_LENGTH && text.bytes().all(is_lower_hex)
}
