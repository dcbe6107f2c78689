use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::ConnectionType;
use actix_web::http::header::ContentLength;
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage, web};
use uuid::Uuid;

use super::ApiError;
use crate::application::AppState;

const MAX_KEEP_ALIVE_BODY_BYTES: usize = 32 * 1024;

/// Logs the route pattern rather than the URL, and no header, so that logs hold no personal data.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let span = tracing::info_span!(
        "request",
        id = %Uuid::new_v4(),
        method = %request.method(),
        route = request.match_pattern(),
    );
    let started_at = Instant::now();
    // The handler runs outside `span`, because SQLx enters the current span again for every row.
    let response = next.call(request).await?;

    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis() as u64;
    let error = response.response().error();
    match error.and_then(|error| error.as_error::<ApiError>()?.get_cause()) {
        Some(cause) => tracing::error!(parent: &span, status, duration_ms, cause, "request failed"),
        None => tracing::info!(parent: &span, status, duration_ms, "request finished"),
    }
    Ok(response)
}

/// Lets shutdown wait for the requests in progress, and refuses those that arrive after it began.
pub async fn track_request(
    state: web::Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse, Error> {
    let _tracker_token = state.active_requests.token();
    if state.shutdown.is_cancelled() {
        return Ok(request.error_response(ApiError::ShuttingDown));
    }
    Ok(next.call(request).await?.map_into_boxed_body())
}

/// Actix keeps a connection's read buffer at the size that its largest body needed, up to 256 KiB.
/// Closing the connection releases it.
pub async fn close_after_large_body(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let content_length = request.get_header::<ContentLength>();
    let mut response = next.call(request).await?;
    if content_length.is_some_and(|length| length.0 > MAX_KEEP_ALIVE_BODY_BYTES) {
        let head = response.response_mut().head_mut();
        head.set_connection_type(ConnectionType::Close);
    }
    Ok(response)
}
