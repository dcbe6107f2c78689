use std::convert::Infallible;
use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, Closed};
use tokio::time::{Instant, interval_at, timeout};

use super::Event;
use crate::application::AppState;
use crate::auth::Session;
use crate::http::{ApiError, ErrorBody};

const CHANGED_FRAME: &str = "changed";
const MAX_FRAME_BYTES: usize = 4 * 1024;
const TOKEN_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const UNAUTHORIZED_CLOSE_CODE: CloseCode = CloseCode::Other(4401);

/// Open a WebSocket that reports changes.
///
/// The client's first frame is a text frame that holds only the session token, sent within 10
/// seconds. The server's only frame is the text `changed`. It is sent once when the token is
/// accepted, and after every commit that changes the user's rows, the client's own included. Answer
/// it with a pull. The server pings every 30 seconds and expects a pong.
///
/// Close code 4401 means that the token is invalid or the session has ended, like a 401. After any
/// other close, reconnect with backoff.
#[utoipa::path(
    tag = "sync",
    security(()),
    responses(
        (status = 101, description = "The WebSocket is open."),
        (status = "default", description = "Any other failure.", body = ErrorBody),
    ),
)]
#[get("/sync/events")]
pub async fn open_event_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> Result<HttpResponse, ApiError> {
    let (response, sender, frames) =
        actix_ws::handle(&request, payload).map_err(ApiError::malformed)?;
    let messages = frames
        .max_frame_size(MAX_FRAME_BYTES)
        .aggregate_continuations()
        .max_continuation_size(MAX_FRAME_BYTES);
    let mut socket = Socket { sender, messages };

    actix_web::rt::spawn(async move {
        let close_code = tokio::select! {
            Err(Disconnect(close_code)) = socket.serve(&state) => close_code,
            () = state.shutdown.cancelled() => CloseCode::Away,
        };
        socket.sender.close(Some(close_code.into())).await.ok();
    });
    Ok(response)
}

struct Socket {
    sender: actix_ws::Session,
    messages: AggregatedMessageStream,
}

impl Socket {
    async fn serve(&mut self, state: &AppState) -> Result<Infallible, Disconnect> {
        let session = self.receive_token(state).await?;
        // Subscribing before the first check leaves no gap in which an event could be lost.
        let mut events = state.subscribers.subscribe(session.user_id);
        self.handle_event(Event::Interrupted, &session, state)
            .await?;

        let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        let mut is_awaiting_pong = false;
        loop {
            tokio::select! {
                event = events.recv() => {
                    let event = event.unwrap_or(Event::Interrupted);
                    self.handle_event(event, &session, state).await?;
                }
                message = self.messages.recv() => match message {
                    Some(Ok(AggregatedMessage::Ping(bytes))) => self.sender.pong(&bytes).await?,
                    Some(Ok(AggregatedMessage::Pong(_))) => is_awaiting_pong = false,
                    Some(Ok(AggregatedMessage::Close(_))) | None => return Err(Closed.into()),
                    Some(_) => return Err(Disconnect(CloseCode::Policy)),
                },
                _ = heartbeat.tick() => {
                    if is_awaiting_pong {
                        return Err(Disconnect(CloseCode::Away));
                    }
                    // Expiry, and an operator who deletes sessions, publish no event.
                    session.ensure_active(&state.pool).await?;
                    self.sender.ping(b"").await?;
                    is_awaiting_pong = true;
                }
            }
        }
    }

    async fn receive_token(&mut self, state: &AppState) -> Result<Session, Disconnect> {
        match timeout(TOKEN_TIMEOUT, self.messages.recv()).await {
            Ok(Some(Ok(AggregatedMessage::Text(token)))) => {
                Ok(state.token_keys.decode_token(&token)?)
            }
            _ => Err(Disconnect(CloseCode::Policy)),
        }
    }

    async fn handle_event(
        &mut self,
        event: Event,
        session: &Session,
        state: &AppState,
    ) -> Result<(), Disconnect> {
        if matches!(event, Event::SessionEnded | Event::Interrupted) {
            session.ensure_active(&state.pool).await?;
        }
        if matches!(event, Event::Changed | Event::Interrupted) {
            self.sender.text(CHANGED_FRAME).await?;
        }
        Ok(())
    }
}

struct Disconnect(CloseCode);

impl From<ApiError> for Disconnect {
    fn from(error: ApiError) -> Self {
        match error {
            ApiError::Unauthorized => Self(UNAUTHORIZED_CLOSE_CODE),
            _ => Self(CloseCode::Again),
        }
    }
}

impl From<Closed> for Disconnect {
    fn from(_: Closed) -> Self {
        Self(CloseCode::Normal)
    }
}
