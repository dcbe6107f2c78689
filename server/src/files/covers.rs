use actix_multipart::Multipart;
use actix_web::{HttpRequest, HttpResponse, get, put, web};
use serde::Deserialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::BYTES_PER_MEGABYTE;
use super::upload::{FileContent, FileForm, FileUpload};
use crate::application::AppState;
use crate::auth::{Session, lock_user};
use crate::http::{ApiError, ErrorBody};
use crate::model::is_sha256_hex;

const MAX_COVER_BYTES: usize = 5 * BYTES_PER_MEGABYTE;
const IMAGE_CONTENT_TYPES: [&str; 3] = ["image/jpeg", "image/png", "image/webp"];

#[derive(Deserialize, IntoParams)]
struct CoverPath {
    /// The SHA-256 of the image, as 64 lower-case hexadecimal digits.
    sha256: String,
}

impl CoverPath {
    fn parse_hash(&self) -> Result<&str, ApiError> {
        if !is_sha256_hex(&self.sha256) {
            return Err(ApiError::malformed(
                "sha256 must be 64 lower-case hexadecimal digits",
            ));
        }
        Ok(&self.sha256)
    }
}

/// Store a custom cover: JPEG, PNG or WebP by content, up to 5 MiB.
///
/// Upload it before pushing a record that names it; a push does not check that the cover exists.
/// Repeating an upload is harmless. A cover that no record names is erased after 30 days.
#[utoipa::path(
    tag = "files",
    params(CoverPath),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses(
        (status = 204, description = "The cover is stored."),
        (status = 400, description = "`hashMismatch` or `malformedRequest`.", body = ErrorBody),
        (status = 413, description = "`payloadTooLarge` or `quotaExceeded`.", body = ErrorBody),
        (status = 415, description = "`unsupportedImage`.", body = ErrorBody),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[put("/covers/{sha256}")]
pub async fn upload_cover(
    state: web::Data<AppState>,
    session: Session,
    path: web::Path<CoverPath>,
    request: HttpRequest,
    form: Multipart,
) -> Result<HttpResponse, ApiError> {
    let hash = path.parse_hash()?;
    let upload = FileUpload::open(&request, form, MAX_COVER_BYTES).await?;
    let (content, _permit) = state.body_limiter.read_body(upload.read_to_end()).await?;
    let content_type = infer::get(&content)
        .map(|file_type| file_type.mime_type())
        .filter(|content_type| IMAGE_CONTENT_TYPES.contains(content_type))
        .ok_or(ApiError::UnsupportedImage)?;
    if hex::encode(Sha256::digest(&content)) != hash {
        return Err(ApiError::HashMismatch);
    }

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, session.user_id).await?;
    if !retain_existing_cover(&mut transaction, session.user_id, hash).await? {
        let quota_megabytes = i64::from(state.settings.cover_quota_megabytes.get());
        let max_bytes = quota_megabytes * BYTES_PER_MEGABYTE as i64;
        let stored_bytes = sum_cover_bytes(&mut transaction, session.user_id).await?;
        if stored_bytes + content.len() as i64 > max_bytes {
            return Err(ApiError::QuotaExceeded { max_bytes });
        }
        sqlx::query!(
            "INSERT INTO covers (user_id, hash, content_type, content) VALUES ($1, $2, $3, $4)",
            session.user_id,
            hash,
            content_type,
            content,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Restarts the cover's retention period, because a record that names it is about to arrive.
/// Returns false if the user has no such cover.
async fn retain_existing_cover(
    connection: &mut PgConnection,
    user_id: Uuid,
    hash: &str,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE covers SET unreferenced_since = now() WHERE user_id = $1 AND hash = $2",
        user_id,
        hash,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

async fn sum_cover_bytes(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(octet_length(content)), 0) AS "byte_count!"
           FROM covers WHERE user_id = $1"#,
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// Read a custom cover.
#[utoipa::path(
    tag = "files",
    params(CoverPath),
    responses(
        (status = 200, description = "The image.", content(
            (FileContent = "image/jpeg"), (FileContent = "image/png"), (FileContent = "image/webp"),
        )),
        (status = 404, description = "`notFound`.", body = ErrorBody),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[get("/covers/{sha256}")]
pub async fn download_cover(
    state: web::Data<AppState>,
    session: Session,
    path: web::Path<CoverPath>,
) -> Result<HttpResponse, ApiError> {
    let cover = sqlx::query!(
        "SELECT content_type, content FROM covers WHERE user_id = $1 AND hash = $2",
        session.user_id,
        path.parse_hash()?,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(HttpResponse::Ok()
        .content_type(cover.content_type)
        .body(cover.content))
}
