use actix_web::{HttpResponse, get, web};

use super::{ApiError, ErrorBody};
use crate::application::AppState;

/// Report whether this instance can serve requests.
#[utoipa::path(
    tag = "operations",
    security(()),
    responses(
        (status = 200, description = "The instance and its database answer."),
        (status = 503, description = "`serviceUnavailable`.", body = ErrorBody),
    ),
)]
#[get("/health")]
pub async fn check_health(state: web::Data<AppState>) -> Result<HttpResponse, ApiError> {
    sqlx::query!("SELECT 1 AS one")
        .fetch_one(&state.pool)
        .await?;
    Ok(HttpResponse::Ok().finish())
}
