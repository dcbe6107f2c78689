use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::{Client, TestApp, wait_until, with_timeout};

const PART_START: &str = "--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
const PART_END: &str = "\r\n--boundary--\r\n";
/// More than one stored chunk, so that the upload shows in the database.
const PARTIAL_BACKUP_BYTES: usize = 1536 * 1024;

/// A request whose body is held back, which an HTTP client library does not allow.
pub struct RawRequest(TcpStream);

impl RawRequest {
    pub async fn send_head(client: &Client, method: &str, path: &str, length: usize) -> Self {
        let content_type = match method {
            "PUT" => "multipart/form-data; boundary=boundary",
            _ => "application/json",
        };
        let head = format!(
            "{method} {path} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\
             Authorization: Bearer {}\r\nContent-Type: {content_type}\r\n\
             Content-Length: {length}\r\n\r\n",
            client.token.as_deref().unwrap(),
        );
        let mut stream = TcpStream::connect(&client.address).await.unwrap();
        stream.write_all(head.as_bytes()).await.unwrap();
        Self(stream)
    }

    /// Sends a backup up to its closing boundary, and waits until the server is storing it.
    pub async fn begin_backup(app: &TestApp, client: &Client) -> Self {
        let body = PART_START.to_owned() + &"a".repeat(PARTIAL_BACKUP_BYTES);
        let length = body.len() + PART_END.len();
        let mut request = Self::send_head(client, "PUT", "/backup", length).await;
        request.0.write_all(body.as_bytes()).await.unwrap();
        let uploads = "backups WHERE NOT is_complete AND byte_count > 0";
        wait_until(async || app.database.count_rows(uploads).await == 1).await;
        request
    }

    pub async fn finish_backup(mut self) -> String {
        self.0.write_all(PART_END.as_bytes()).await.unwrap();
        self.read_response().await
    }

    /// Ends the body early, and waits until the server has closed the connection.
    pub async fn abort(mut self) {
        self.0.shutdown().await.unwrap();
        self.read_response().await;
    }

    pub async fn read_response(mut self) -> String {
        let mut response = String::new();
        let read = self.0.read_to_string(&mut response);
        with_timeout(read).await.unwrap();
        response
    }
}
