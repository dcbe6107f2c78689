use std::fmt::Display;

use actix_web::error::JsonPayloadError;
use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("malformed request: {0}")]
    MalformedRequest(String),
    #[error("email is not a valid address")]
    InvalidEmail,
    #[error("code is wrong, expired or already used")]
    InvalidCode,
    #[error("the session token is missing, invalid or expired")]
    Unauthorized,
    #[error("no such resource")]
    NotFound,
    #[error("the content exceeds {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("the push has more than {max_rows} rows")]
    TooManyRows { max_rows: usize },
    #[error("the file is not a JPEG, PNG or WebP image")]
    UnsupportedImage,
    #[error("the file's SHA-256 differs from the sha256 in the path")]
    HashMismatch,
    #[error("the account's covers would exceed {max_bytes} bytes")]
    QuotaExceeded { max_bytes: i64 },
    #[error("a later upload replaced this one")]
    UploadSuperseded,
    #[error("too many requests; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i32 },
    #[error("no mail was sent")]
    MailUnavailable { cause: String },
    #[error("the database is unavailable")]
    Database(#[from] sqlx::Error),
    #[error("the server is overloaded")]
    Overloaded,
    #[error("the server is shutting down")]
    ShuttingDown,
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// The body of every 4xx and 5xx response.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers. The text can change; `code` is stable.
    message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ErrorCode {
    MalformedRequest,
    InvalidEmail,
    InvalidCode,
    Unauthorized,
    NotFound,
    PayloadTooLarge,
    TooManyRows,
    UnsupportedImage,
    HashMismatch,
    QuotaExceeded,
    UploadSuperseded,
    RateLimited,
    MailUnavailable,
    ServiceUnavailable,
    Internal,
}

impl ApiError {
    pub fn malformed(reason: impl Display) -> Self {
        Self::MalformedRequest(reason.to_string())
    }

    /// The cause of a server-side failure, which is logged and never sent to the client.
    pub fn get_cause(&self) -> Option<String> {
        match self {
            Self::MailUnavailable { cause } => Some(cause.clone()),
            Self::Database(error) => Some(error.to_string()),
            Self::Overloaded => Some(self.to_string()),
            Self::Internal(error) => Some(format!("{error:#}")),
            _ => None,
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::MalformedRequest(_) => (Status::BAD_REQUEST, Code::MalformedRequest),
            Self::InvalidEmail => (Status::BAD_REQUEST, Code::InvalidEmail),
            Self::InvalidCode => (Status::BAD_REQUEST, Code::InvalidCode),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::TooManyRows { .. } => (Status::PAYLOAD_TOO_LARGE, Code::TooManyRows),
            Self::UnsupportedImage => (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedImage),
            Self::HashMismatch => (Status::BAD_REQUEST, Code::HashMismatch),
            Self::QuotaExceeded { .. } => (Status::PAYLOAD_TOO_LARGE, Code::QuotaExceeded),
            Self::UploadSuperseded => (Status::CONFLICT, Code::UploadSuperseded),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::MailUnavailable { .. } => (Status::SERVICE_UNAVAILABLE, Code::MailUnavailable),
            Self::Database(_) | Self::Overloaded | Self::ShuttingDown => {
                (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable)
            }
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        match self {
            Self::RateLimited {
                retry_after_seconds,
            } => response.insert_header((header::RETRY_AFTER, *retry_after_seconds)),
            Self::Unauthorized => response.insert_header((header::WWW_AUTHENTICATE, "Bearer")),
            _ => &mut response,
        }
        .json(ErrorBody {
            code,
            message: self.to_string(),
        })
    }
}

impl From<JsonPayloadError> for ApiError {
    fn from(error: JsonPayloadError) -> Self {
        match error {
            JsonPayloadError::Overflow { limit }
            | JsonPayloadError::OverflowKnownLength { limit, .. } => {
                Self::PayloadTooLarge { max_bytes: limit }
            }
            _ => Self::malformed(error),
        }
    }
}
