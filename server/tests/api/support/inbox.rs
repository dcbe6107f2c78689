use std::io;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// An SMTP server on loopback that keeps the mail it receives.
pub struct Inbox {
    pub url: String,
    state: Arc<Mutex<InboxState>>,
}

#[derive(Default)]
struct InboxState {
    mails: Vec<Mail>,
    is_offline: bool,
    is_refusing_recipients: bool,
}

struct Mail {
    recipient: String,
    body: String,
}

impl Inbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let inbox = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            state: Arc::default(),
        };
        let state = inbox.state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, state.clone()));
            }
        });
        inbox
    }

    /// While offline, the inbox drops every connection.
    pub fn set_offline(&self, is_offline: bool) {
        self.state.lock().unwrap().is_offline = is_offline;
    }

    /// The refusal repeats the recipient's address, as real servers do.
    pub fn refuse_recipients(&self) {
        self.state.lock().unwrap().is_refusing_recipients = true;
    }

    pub fn count_mails(&self) -> usize {
        self.state.lock().unwrap().mails.len()
    }

    pub fn read_latest_code(&self, email: &str) -> String {
        let state = self.state.lock().unwrap();
        let mail = state.mails.iter().rfind(|mail| mail.recipient == email);
        let mut words = mail.expect("no mail was delivered").body.split_whitespace();
        let is_code = |word: &&str| word.len() == 8 && word.bytes().all(|b| b.is_ascii_digit());
        words.find(is_code).expect("no 8-digit code").to_owned()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<InboxState>>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 inbox\r\n").await?;

    while let Some(command) = lines.next_line().await?
        && !state.lock().unwrap().is_offline
    {
        let mut reply = "250 ok\r\n".to_owned();
        if let Some(address) = command.strip_prefix("RCPT TO:") {
            recipient = address.trim_matches(['<', '>']).to_owned();
            if state.lock().unwrap().is_refusing_recipients {
                reply = format!("550 {recipient} is unknown\r\n");
            }
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &(line + "\n");
            }
            let (_headers, body) = message.split_once("\n\n").unwrap();
            state.lock().unwrap().mails.push(Mail {
                recipient: recipient.clone(),
                body: body.to_owned(),
            });
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
