use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

const DEFAULT_POSTGRES_PORT: u16 = 5432;

/// A TCP proxy in front of PostgreSQL, so that a test can take the database away from one server.
pub struct DatabaseProxy {
    pub url: Url,
    is_offline: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy_address = listener.local_addr().unwrap();
        let mut url = database_url.clone();
        url.set_ip_host(proxy_address.ip()).unwrap();
        url.set_port(Some(proxy_address.port())).unwrap();

        let port = database_url.port().unwrap_or(DEFAULT_POSTGRES_PORT);
        let target = format!("{}:{port}", database_url.host_str().unwrap());
        let (is_offline, receiver) = watch::channel(false);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self { url, is_offline }
    }

    /// While offline, the proxy drops open and new connections.
    pub fn set_offline(&self, is_offline: bool) {
        self.is_offline.send_replace(is_offline);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: String,
    mut is_offline: watch::Receiver<bool>,
) {
    let mut database = TcpStream::connect(target).await.unwrap();
    tokio::select! {
        biased;
        _ = is_offline.wait_for(|&is_offline| is_offline) => {}
        _ = copy_bidirectional(&mut client, &mut database) => {}
    }
}
