use std::convert::Infallible;
use std::time::Duration;

use actix_web::web;
use anyhow::Context;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::types::Json;
use tokio::time::{interval, sleep, timeout};
use uuid::Uuid;

use super::Event;
use crate::application::AppState;

const CHANNEL: &str = "user_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const CONNECTION_TIMEOUT: Duration = Duration::from_secs(5);
const KEEPALIVE_INTERVAL: Duration = Duration::from_secs(30);

#[derive(Serialize, Deserialize)]
struct Notification {
    user_id: Uuid,
    event: Event,
}

/// PostgreSQL delivers the event when the transaction commits, and never if it rolls back.
pub async fn publish_event(
    connection: &mut PgConnection,
    user_id: Uuid,
    event: Event,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2::jsonb::text)",
        CHANNEL,
        Json(Notification { user_id, event }) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Passes every instance's events to this instance's sockets, and reconnects for as long as it runs.
pub async fn forward_notifications(state: web::Data<AppState>) {
    loop {
        let Err(error) = listen_until_disconnected(&state).await;
        tracing::warn!(cause = format!("{error:#}"), "notification listener failed");
        sleep(RECONNECT_DELAY).await;
    }
}

async fn listen_until_disconnected(state: &AppState) -> anyhow::Result<Infallible> {
    // A pool of its own, so that the listener never takes a connection from requests.
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(CONNECTION_TIMEOUT)
        .connect_lazy_with(state.settings.database.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    state.subscribers.send_to_all(Event::Interrupted);
    tracing::info!("notification listener connected");

    let mut keepalive = interval(KEEPALIVE_INTERVAL);
    loop {
        tokio::select! {
            // `recv` would reconnect silently and lose the notifications sent meanwhile.
            received = listener.try_recv() => {
                let received = received?.context("connection lost")?;
                let Notification { user_id, event } = serde_json::from_str(received.payload())?;
                state.subscribers.send_to_user(user_id, event);
            }
            // A connection that a firewall dropped looks idle until something is sent on it.
            _ = keepalive.tick() => {
                let query = sqlx::query!("SELECT 1 AS one").fetch_one(&mut listener);
                timeout(CONNECTION_TIMEOUT, query).await??;
                state.subscribers.remove_unused();
            }
        }
    }
}
