//! A backup moves in chunks, so a slow transfer holds neither the file in memory nor a database
//! connection.

use actix_multipart::Multipart;
use actix_web::body::SizedStream;
use actix_web::http::header::ContentType;
use actix_web::{HttpRequest, HttpResponse, get, put, web};
use futures_util::{Stream, stream};
use sqlx::PgPool;
use uuid::Uuid;

use super::BYTES_PER_MEGABYTE;
use super::upload::{FileContent, FileForm, FileUpload};
use crate::application::AppState;
use crate::auth::{Session, lock_user};
use crate::http::{ApiError, ErrorBody};

const MAX_BACKUP_BYTES: usize = 500 * BYTES_PER_MEGABYTE;
const CHUNK_BYTES: usize = BYTES_PER_MEGABYTE;

/// Store a backup file of up to 500 MiB.
///
/// It replaces the previous backup once it has arrived whole. The server never reads or applies it.
#[utoipa::path(
    tag = "files",
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses(
        (status = 204, description = "The backup is stored."),
        (status = 409, description = "`uploadSuperseded`: another upload started meanwhile.", body = ErrorBody),
        (status = 413, description = "`payloadTooLarge`.", body = ErrorBody),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[put("/backup")]
pub async fn upload_backup(
    state: web::Data<AppState>,
    session: Session,
    request: HttpRequest,
    form: Multipart,
) -> Result<HttpResponse, ApiError> {
    let mut upload = FileUpload::open(&request, form, MAX_BACKUP_BYTES).await?;
    let mut chunk = upload.read_chunk(CHUNK_BYTES).await?;
    if chunk.is_empty() {
        return Err(ApiError::malformed("the file is empty"));
    }
    let backup_id = start_upload(&state.pool, session.user_id).await?;
    while !chunk.is_empty() {
        append_chunk(&state.pool, backup_id, &chunk).await?;
        chunk = upload.read_chunk(CHUNK_BYTES).await?;
    }
    complete_upload(&state.pool, session.user_id, backup_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn start_upload(pool: &PgPool, user_id: Uuid) -> Result<Uuid, ApiError> {
    let mut transaction = pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    sqlx::query!(
        "DELETE FROM backups WHERE user_id = $1 AND NOT is_complete",
        user_id
    )
    .execute(&mut *transaction)
    .await?;
    let backup_id = sqlx::query_scalar!(
        "INSERT INTO backups (user_id) VALUES ($1) RETURNING id",
        user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(backup_id)
}

async fn append_chunk(pool: &PgPool, backup_id: Uuid, chunk: &[u8]) -> Result<(), ApiError> {
    let result = sqlx::query!(
        "WITH backup AS (
             UPDATE backups SET byte_count = byte_count + octet_length($2::bytea) WHERE id = $1
             RETURNING id, byte_count
         )
         INSERT INTO backup_chunks (backup_id, byte_offset, content)
         SELECT id, byte_count - octet_length($2), $2 FROM backup",
        backup_id,
        chunk,
    )
    .execute(pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::UploadSuperseded);
    }
    Ok(())
}

async fn complete_upload(pool: &PgPool, user_id: Uuid, backup_id: Uuid) -> Result<(), ApiError> {
    let mut transaction = pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    sqlx::query!(
        "DELETE FROM backups WHERE user_id = $1 AND is_complete",
        user_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE backups SET is_complete = true WHERE id = $1 RETURNING id",
        backup_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::UploadSuperseded)?;
    Ok(transaction.commit().await?)
}

/// Read the latest backup file.
///
/// If an upload replaces the backup during the download, the response ends short of its
/// `Content-Length`.
#[utoipa::path(
    tag = "files",
    responses(
        (status = 200, description = "The file as uploaded.", body = FileContent, content_type = "application/octet-stream"),
        (status = 404, description = "`notFound`.", body = ErrorBody),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[get("/backup")]
pub async fn download_backup(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let backup = sqlx::query!(
        "SELECT id, byte_count FROM backups WHERE user_id = $1 AND is_complete",
        session.user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    let chunks = stream_chunks(state.pool.clone(), backup.id, backup.byte_count);
    Ok(HttpResponse::Ok()
        .content_type(ContentType::octet_stream())
        .body(SizedStream::new(backup.byte_count as u64, chunks)))
}

fn stream_chunks(
    pool: PgPool,
    backup_id: Uuid,
    byte_count: i64,
) -> impl Stream<Item = sqlx::Result<web::Bytes>> {
    stream::try_unfold((pool, 0), move |(pool, byte_offset)| async move {
        if byte_offset == byte_count {
            return Ok(None);
        }
        let chunk = sqlx::query_scalar!(
            "SELECT content FROM backup_chunks WHERE backup_id = $1 AND byte_offset = $2",
            backup_id,
            byte_offset,
        )
        .fetch_one(&pool)
        .await?;
        let next_offset = byte_offset + chunk.len() as i64;
        Ok(Some((chunk.into(), (pool, next_offset))))
    })
}
