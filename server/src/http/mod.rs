//! The Actix application: routes, middleware and the error shape.

mod body_limiter;
mod client_address;
mod error;
mod health;
mod middleware;
pub mod openapi;

use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{Condition, DefaultHeaders, from_fn};
use actix_web::{App, HttpResponse, web};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

pub use body_limiter::BodyLimiter;
pub use client_address::get_client_network;
pub use error::{ApiError, ErrorBody};

use crate::application::AppState;
use crate::{auth, files, live, sync};

/// For the sign-in routes. `POST /sync` and the uploads set their own limits.
const MAX_JSON_BYTES: usize = 4 * 1024;
const CORS_MAX_AGE_SECONDS: usize = 3600;

fn register_routes(config: &mut ServiceConfig) {
    config
        .service(auth::routes::request_code)
        .service(auth::routes::verify_code)
        .service(auth::routes::sign_out)
        .service(auth::routes::delete_account)
        .service(sync::pull::pull_changes)
        .service(sync::push::push_changes)
        .service(live::socket::open_event_socket)
        .service(files::covers::upload_cover)
        .service(files::covers::download_cover)
        .service(files::backup::upload_backup)
        .service(files::backup::download_backup)
        .service(health::check_health);
}

pub fn create_app(
    state: web::Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    let cors = create_cors(&state.settings.cors_origins);
    let json_config = web::JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| ApiError::from(error).into());
    let query_config =
        web::QueryConfig::default().error_handler(|error, _| ApiError::malformed(error).into());
    let path_config =
        web::PathConfig::default().error_handler(|error, _| ApiError::malformed(error).into());
    let default_headers = DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"));

    App::new()
        .into_utoipa_app()
        .configure(register_routes)
        .into_app()
        .default_service(web::to(async || Err::<HttpResponse, _>(ApiError::NotFound)))
        .app_data(state)
        .app_data(json_config)
        .app_data(query_config)
        .app_data(path_config)
        .wrap(from_fn(auth::attach_renewed_token))
        .wrap(from_fn(middleware::track_request))
        .wrap(from_fn(middleware::close_after_large_body))
        .wrap(default_headers)
        .wrap(cors)
        .wrap(from_fn(middleware::log_request))
}

fn create_cors(origins: &[String]) -> Condition<Cors> {
    let cors = origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allowed_methods(["GET", "POST", "PUT", "DELETE"])
        .allowed_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER, auth::RENEWED_TOKEN_HEADER])
        .max_age(CORS_MAX_AGE_SECONDS);
    Condition::new(!origins.is_empty(), cors)
}
