use futures_util::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Client, with_timeout};

#[derive(Debug, PartialEq)]
pub enum Frame {
    Changed,
    Close(u16),
}

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    /// Connects and sends the client's token.
    pub async fn connect(client: &Client) -> Self {
        let url = format!("ws://{}/sync/events", client.address);
        let (mut stream, _) = connect_async(url).await.unwrap();
        let token = Message::text(client.token.clone().unwrap());
        stream.send(token).await.unwrap();
        Self(stream)
    }

    /// Also consumes the frame that follows an accepted token.
    pub async fn subscribe(client: &Client) -> Self {
        let mut socket = Self::connect(client).await;
        assert_eq!(socket.read_frame().await, Frame::Changed);
        socket
    }

    pub async fn read_frame(&mut self) -> Frame {
        with_timeout(async {
            loop {
                match self.0.next().await.unwrap().unwrap() {
                    Message::Text(text) if text == "changed" => return Frame::Changed,
                    Message::Close(Some(frame)) => return Frame::Close(frame.code.into()),
                    Message::Ping(_) => {}
                    message => panic!("unexpected message {message:?}"),
                }
            }
        })
        .await
    }
}
