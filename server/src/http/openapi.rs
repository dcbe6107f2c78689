use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_actix_web::AppExt;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Sleevepick sync API",
        description = "Sign-in and collection sync for the Sleevepick app.\n\n\
            **Session renewal.** A token lasts 90 days. Once it is a day old, the response to any \
            request that it authenticates carries a replacement in the `X-Session-Token` header. \
            Store that and use it from then on. The previous token stays valid until its own \
            expiry, so a lost response does no harm.\n\n\
            **Errors.** Every 4xx and 5xx response is an `ErrorBody`. Only a 401 (`unauthorized`) \
            means that the session has ended; a database failure is a 503 (`serviceUnavailable`).\n\n\
            **Text.** Lengths count code points. No text holds a NUL or an unpaired surrogate. \
            UUIDs are returned in lower case.",
    ),
    security(("session" = [])),
)]
struct ApiDocument;

/// The content of `openapi.json`, collected from the registered handlers.
pub fn render_openapi() -> serde_json::Result<String> {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(super::register_routes)
        .split_for_parts();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("session", bearer_scheme);
    Ok(document.to_pretty_json()? + "\n")
}
