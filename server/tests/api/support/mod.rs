mod client;
mod database;
mod inbox;
mod proxy;
mod raw_request;
mod rows;
mod server;
mod socket;

use std::time::Duration;

pub use client::*;
pub use database::TestDatabase;
pub use inbox::Inbox;
pub use proxy::DatabaseProxy;
pub use raw_request::RawRequest;
pub use rows::*;
pub use server::{JWT_SECRET, ServerProcess};
pub use socket::{EventSocket, Frame};

pub const EMAIL: &str = "collector@example.com";
pub const OTHER_EMAIL: &str = "other@example.com";

/// Turns a hang into a failure. No passing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// A server with a database and an inbox of its own.
pub struct TestApp {
    pub server: ServerProcess,
    pub database: TestDatabase,
    pub inbox: Inbox,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(settings: &[(&str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let inbox = Inbox::start().await;
        Self {
            server: ServerProcess::start(&database.url, &inbox.url, settings).await,
            database,
            inbox,
        }
    }

    pub async fn start_signed_in() -> (Self, Client) {
        let app = Self::start().await;
        let device = app.sign_in(EMAIL).await;
        (app, device)
    }

    pub async fn start_second_instance(&self) -> ServerProcess {
        ServerProcess::start(&self.database.url, &self.inbox.url, &[]).await
    }

    pub async fn start_instance_behind_proxy(&self) -> (ServerProcess, DatabaseProxy) {
        let proxy = DatabaseProxy::start(&self.database.url).await;
        let server = ServerProcess::start(&proxy.url, &self.inbox.url, &[]).await;
        (server, proxy)
    }

    pub fn create_client(&self) -> Client {
        Client::new(&self.server)
    }

    /// Requests a code and reads it from the delivered mail.
    pub async fn obtain_code(&self, email: &str) -> String {
        assert_eq!(self.create_client().request_code(email).await.status(), 202);
        self.inbox.read_latest_code(email)
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.obtain_code(email).await;
        let client = self.create_client();
        let body = read_json(client.verify_code(email, &code).await).await;
        client.with_token(body["token"].as_str().unwrap())
    }

    pub async fn run_jobs(&self) {
        let pool = &self.database.pool;
        sleevepick_server::jobs::run_jobs(pool).await.unwrap();
    }
}

pub async fn with_timeout<T>(future: impl Future<Output = T>) -> T {
    let result = tokio::time::timeout(WAIT_TIMEOUT, future).await;
    result.expect("WAIT_TIMEOUT elapsed")
}

pub async fn wait_until(is_satisfied: impl AsyncFn() -> bool) {
    with_timeout(async {
        while !is_satisfied().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    })
    .await;
}
