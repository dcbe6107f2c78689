use std::process::{ExitStatus, Stdio};

use serde_json::Value;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::sync::watch;
use url::Url;

use super::with_timeout;

pub const JWT_SECRET: &str = "test-only-secret-0123456789-abcdefghij";

/// The server binary on a free loopback port. It is killed with this value.
pub struct ServerProcess {
    pub address: String,
    child: Child,
    logs: watch::Receiver<Vec<Value>>,
}

impl ServerProcess {
    pub fn create_command(database_url: &Url, smtp_url: &str) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_sleevepick-server"));
        command
            .env_clear()
            .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG")))
            .env("DATABASE_URL", database_url.as_str())
            .env("JWT_SECRET", JWT_SECRET)
            .env("SMTP_URL", smtp_url)
            .env("MAIL_FROM", "Sleevepick <sign-in@example.com>")
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .stdout(Stdio::piped())
            .kill_on_drop(true);
        command
    }

    pub async fn start(database_url: &Url, smtp_url: &str, settings: &[(&str, &str)]) -> Self {
        let mut child = Self::create_command(database_url, smtp_url)
            .envs(settings.iter().copied())
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let (log_sender, logs) = watch::channel(Vec::new());
        tokio::spawn(async move {
            while let Ok(Some(line)) = lines.next_line().await {
                let entry: Value = serde_json::from_str(&line).expect("a log line is not JSON");
                if entry["level"] != "INFO" {
                    eprintln!("{line}");
                }
                log_sender.send_modify(|entries| entries.push(entry));
            }
        });

        let mut server = Self {
            address: String::new(),
            child,
            logs,
        };
        let entry = server.wait_for_log("listening").await;
        server.address = entry["address"].as_str().unwrap().to_owned();
        server.wait_for_log("jobs finished").await;
        server.wait_for_log("notification listener connected").await;
        server
    }

    pub async fn wait_for_log(&self, message: &str) -> Value {
        let is_match = |entry: &Value| entry["message"] == message;
        let mut logs = self.logs.clone();
        let entries = with_timeout(logs.wait_for(|entries| entries.iter().any(is_match))).await;
        let entries = entries.expect("the server exited");
        entries
            .iter()
            .find(|entry| is_match(entry))
            .unwrap()
            .clone()
    }

    pub fn read_logs(&self) -> String {
        serde_json::to_string(&*self.logs.borrow()).unwrap()
    }

    pub fn get_process_id(&self) -> String {
        self.child.id().unwrap().to_string()
    }

    /// Sends SIGTERM and returns once the server has acted on it.
    pub async fn begin_shutdown(&self) {
        let script = format!("kill -TERM {}", self.get_process_id());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
        self.wait_for_log("draining requests").await;
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        with_timeout(self.child.wait()).await.unwrap()
    }
}
