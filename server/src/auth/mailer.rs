use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use super::code::CODE_LIFETIME_MINUTES;
use super::email::EmailAddress;
use crate::http::ApiError;
use crate::settings::Settings;

/// Shorter than the app's 15-second request timeout, so that the app learns of the failure.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(settings: &Settings) -> Result<Self, smtp::Error> {
        let url = settings.smtp_url.expose_secret();
        Ok(Self {
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(url)?.build(),
            sender: settings.mail_from.clone(),
        })
    }

    pub async fn send_code(&self, email: &EmailAddress, code: &str) -> Result<(), ApiError> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(email.as_address().clone().into())
            .subject("Your Sleevepick sign-in code")
            .message_id(Some(format!(
                "<{}@{}>",
                uuid::Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Your Sleevepick sign-in code is {code}\n\n\
                 It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n\
                 If you didn't ask for it, you can ignore this email.\n"
            ))
            .context("cannot build the sign-in mail")?;

        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => describe_error(&error),
            Err(_) => "SMTP timeout".to_owned(),
        };
        Err(ApiError::MailUnavailable { cause })
    }
}

/// Leaves out the text of an SMTP reply, which often repeats the recipient's address.
fn describe_error(error: &smtp::Error) -> String {
    match error.status() {
        Some(status) => format!("SMTP status {status}"),
        None if error.is_response() => "unreadable SMTP reply".to_owned(),
        None => error.to_string(),
    }
}
