use std::time::Duration;

use actix_multipart::{Field, Multipart};
use actix_web::http::header::ContentLength;
use actix_web::{HttpMessage, HttpRequest};
use futures_util::{TryStream, TryStreamExt};
use utoipa::ToSchema;

use crate::http::ApiError;

/// Room for the multipart boundaries and part headers in `Content-Length`.
const MAX_FRAMING_BYTES: usize = 16 * 1024;
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "describes a body in the OpenAPI document")]
pub struct FileContent(Vec<u8>);

/// A form whose first part is named `file`. The part's file name and content type are ignored.
#[derive(ToSchema)]
#[expect(dead_code, reason = "describes a body in the OpenAPI document")]
pub struct FileForm {
    file: FileContent,
}

/// Streams the `file` part of a multipart request, up to a size limit.
pub struct FileUpload {
    field: Field,
    /// The field can be read only while its form is alive.
    _form: Multipart,
    byte_count: usize,
    max_bytes: usize,
    is_finished: bool,
}

impl FileUpload {
    pub async fn open(
        request: &HttpRequest,
        mut form: Multipart,
        max_bytes: usize,
    ) -> Result<Self, ApiError> {
        let content_length = request.get_header::<ContentLength>();
        if content_length.is_some_and(|length| length.0 > max_bytes + MAX_FRAMING_BYTES) {
            return Err(ApiError::PayloadTooLarge { max_bytes });
        }
        let field = read_next(&mut form)
            .await?
            .filter(|field| field.name() == Some("file"))
            .ok_or_else(|| ApiError::malformed("the first part must be named \"file\""))?;
        Ok(Self {
            field,
            _form: form,
            byte_count: 0,
            max_bytes,
            is_finished: false,
        })
    }

    /// Reads until it has `min_bytes` or the file ends. After the end, the result is empty.
    pub async fn read_chunk(&mut self, min_bytes: usize) -> Result<Vec<u8>, ApiError> {
        let mut chunk = Vec::new();
        while !self.is_finished && chunk.len() < min_bytes {
            match read_next(&mut self.field).await? {
                Some(bytes) => chunk.extend_from_slice(&bytes),
                None => self.is_finished = true,
            }
            if self.byte_count + chunk.len() > self.max_bytes {
                return Err(ApiError::PayloadTooLarge {
                    max_bytes: self.max_bytes,
                });
            }
        }
        self.byte_count += chunk.len();
        Ok(chunk)
    }

    pub async fn read_to_end(mut self) -> Result<Vec<u8>, ApiError> {
        self.read_chunk(usize::MAX).await
    }
}

async fn read_next<S>(stream: &mut S) -> Result<Option<S::Ok>, ApiError>
where
    S: TryStream<Error: std::fmt::Display> + Unpin,
{
    tokio::time::timeout(IDLE_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| ApiError::malformed("the upload stalled"))?
        .map_err(ApiError::malformed)
}
