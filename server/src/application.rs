//! Start-up and graceful shutdown.

use std::net::TcpListener;
use std::time::Duration;

use actix_web::{HttpServer, web};
use anyhow::Context;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgPool};
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::{CodeHasher, Mailer, TokenKeys};
use crate::http::{BodyLimiter, create_app};
use crate::jobs::run_jobs_periodically;
use crate::live::{Subscribers, forward_notifications};
use crate::settings::Settings;

/// Shorter than the app's 15-second request timeout, so that the app receives the 503.
const DATABASE_ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// Longer than the usual 60 seconds of proxies, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
const DRAIN_TIMEOUT: Duration = Duration::from_secs(20);
const CONNECTION_CLOSE_TIMEOUT_SECONDS: u64 = 5;

pub(crate) struct AppState {
    pub settings: Settings,
    pub pool: PgPool,
    pub mailer: Mailer,
    pub code_hasher: CodeHasher,
    pub token_keys: TokenKeys,
    pub subscribers: Subscribers,
    pub body_limiter: BodyLimiter,
    pub shutdown: CancellationToken,
    pub active_requests: TaskTracker,
}

/// Migrates the database and serves until SIGINT or SIGTERM.
pub async fn run_server(settings: Settings) -> anyhow::Result<()> {
    let state = web::Data::new(AppState {
        mailer: Mailer::new(&settings).context("SMTP_URL is invalid")?,
        code_hasher: CodeHasher::new(),
        token_keys: TokenKeys::new(&settings.jwt_secret).context("JWT_SECRET is invalid")?,
        subscribers: Subscribers::default(),
        body_limiter: BodyLimiter::new(),
        shutdown: CancellationToken::new(),
        active_requests: TaskTracker::new(),
        pool: open_database(&settings).await?,
        settings,
    });
    let listener =
        TcpListener::bind(state.settings.bind_address).context("cannot listen on BIND_ADDRESS")?;
    let termination = listen_for_termination()?;

    tokio::spawn(forward_notifications(state.clone()));
    tokio::spawn(run_jobs_periodically(state.pool.clone()));
    tracing::info!(address = %listener.local_addr()?, "listening");

    let worker_state = state.clone();
    HttpServer::new(move || create_app(worker_state.clone()))
        .tcp_nodelay(true)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .shutdown_timeout(CONNECTION_CLOSE_TIMEOUT_SECONDS)
        .shutdown_signal(async move {
            termination.await;
            drain_requests(&state).await;
        })
        .listen(listener)?
        .run()
        .await?;
    Ok(())
}

async fn open_database(settings: &Settings) -> anyhow::Result<PgPool> {
    // An instance that vanishes in a transaction would otherwise keep a user's row locked.
    let session_options = [("idle_in_transaction_session_timeout", "60s")];
    let pool = PgPoolOptions::new()
        .max_connections(settings.database_pool_size.get())
        .acquire_timeout(DATABASE_ACQUIRE_TIMEOUT)
        .after_release(|connection, _| {
            // A connection would otherwise keep a buffer as large as its largest push or file.
            connection.shrink_buffers();
            Box::pin(async { Ok(true) })
        })
        .connect_with(settings.database.clone().options(session_options))
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database")?;
    Ok(pool)
}

/// Actix stops each worker as soon as it is idle, which breaks the pooled connections that it
/// opened while other workers still use them. Requests therefore finish before any worker stops.
async fn drain_requests(state: &AppState) {
    tracing::info!("draining requests");
    state.shutdown.cancel();
    state.active_requests.close();
    let drained = tokio::time::timeout(DRAIN_TIMEOUT, state.active_requests.wait()).await;
    if drained.is_err() {
        tracing::warn!(count = state.active_requests.len(), "aborting requests");
    }
}

#[cfg(unix)]
fn listen_for_termination() -> std::io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}

#[cfg(windows)]
fn listen_for_termination() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
