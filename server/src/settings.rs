//! Settings from environment variables. Errors name the variable and never repeat its value.

use std::collections::{HashMap, HashSet};
use std::net::{IpAddr, SocketAddr};
use std::num::{NonZeroU16, NonZeroU32};

use ipnet::IpNet;
use lettre::message::Mailbox;
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_SECRET_LENGTH: usize = 32;
const MIN_DISTINCT_SECRET_CHARACTERS: usize = 10;

pub struct Settings {
    pub database: PgConnectOptions,
    pub database_pool_size: NonZeroU32,
    pub jwt_secret: SecretString,
    pub smtp_url: SecretString,
    pub mail_from: Mailbox,
    pub bind_address: SocketAddr,
    pub cors_origins: Vec<String>,
    pub trusted_proxies: Vec<IpNet>,
    pub cover_quota_megabytes: NonZeroU32,
    pub client_codes_per_hour: NonZeroU16,
}

#[derive(Debug, thiserror::Error)]
pub enum SettingsError {
    #[error("{name} is not set")]
    Missing { name: &'static str },
    #[error("{name} must be {requirement}")]
    Invalid {
        name: &'static str,
        requirement: &'static str,
    },
}

impl Settings {
    pub fn parse(variables: &HashMap<String, String>) -> Result<Self, SettingsError> {
        let get_variable = |name| Variable {
            name,
            value: variables
                .get(name)
                .map(String::as_str)
                .filter(|value| !value.is_empty()),
        };
        Ok(Self {
            database: get_variable("DATABASE_URL")
                .parse("a postgres:// URL", parse_database_url)?,
            database_pool_size: get_variable("DATABASE_POOL_SIZE")
                .with_default("10")
                .parse("a positive integer", |value| value.parse().ok())?,
            jwt_secret: get_variable("JWT_SECRET").parse(
                "at least 32 random characters, such as the output of `openssl rand -base64 48`",
                parse_secret,
            )?,
            smtp_url: get_variable("SMTP_URL").parse(
                "smtps://host or smtp://host?tls=required, unless the host is loopback",
                parse_smtp_url,
            )?,
            mail_from: get_variable("MAIL_FROM")
                .parse("an email address", |value| value.parse().ok())?,
            bind_address: get_variable("BIND_ADDRESS")
                .with_default("127.0.0.1:8080")
                .parse("an IP address and a port", |value| value.parse().ok())?,
            cors_origins: get_variable("CORS_ORIGINS").parse_list(
                "comma-separated origins, such as https://example.com",
                parse_origin,
            )?,
            trusted_proxies: get_variable("TRUSTED_PROXIES")
                .parse_list("comma-separated IP addresses or networks", parse_network)?,
            cover_quota_megabytes: get_variable("COVER_QUOTA_MB")
                .with_default("1024")
                .parse("a positive integer", |value| value.parse().ok())?,
            client_codes_per_hour: get_variable("CLIENT_CODES_PER_HOUR")
                .with_default("30")
                .parse("an integer from 1 to 65535", |value| value.parse().ok())?,
        })
    }
}

struct Variable<'a> {
    name: &'static str,
    value: Option<&'a str>,
}

impl<'a> Variable<'a> {
    fn with_default(self, default: &'a str) -> Self {
        Self {
            value: self.value.or(Some(default)),
            ..self
        }
    }

    fn parse<T>(
        self,
        requirement: &'static str,
        parse_value: impl Fn(&str) -> Option<T>,
    ) -> Result<T, SettingsError> {
        let name = self.name;
        let value = self.value.ok_or(SettingsError::Missing { name })?;
        parse_value(value).ok_or(SettingsError::Invalid { name, requirement })
    }

    fn parse_list<T>(
        self,
        requirement: &'static str,
        parse_item: impl Fn(&str) -> Option<T>,
    ) -> Result<Vec<T>, SettingsError> {
        self.with_default("").parse(requirement, |value| {
            let items = value.split_terminator(',').map(str::trim);
            items.map(&parse_item).collect()
        })
    }
}

fn parse_database_url(value: &str) -> Option<PgConnectOptions> {
    let url = Url::parse(value).ok()?;
    let is_postgres = matches!(url.scheme(), "postgres" | "postgresql");
    value.parse().ok().filter(|_| is_postgres)
}

fn parse_secret(value: &str) -> Option<SecretString> {
    let distinct_count = value.chars().collect::<HashSet<_>>().len();
    let is_strong =
        value.len() >= MIN_SECRET_LENGTH && distinct_count >= MIN_DISTINCT_SECRET_CHARACTERS;
    is_strong.then(|| value.into())
}

fn parse_smtp_url(value: &str) -> Option<SecretString> {
    let url = Url::parse(value).ok()?;
    let host = url.host_str()?.trim_matches(['[', ']']);
    let is_loopback = host == "localhost" || host.parse().is_ok_and(|ip: IpAddr| ip.is_loopback());
    let is_allowed = match url.scheme() {
        "smtps" => true,
        "smtp" => is_loopback || url.query() == Some("tls=required"),
        _ => false,
    };
    is_allowed.then(|| value.into())
}

fn parse_origin(value: &str) -> Option<String> {
    let origin = Url::parse(value).ok()?.origin();
    origin.is_tuple().then(|| origin.ascii_serialization())
}

fn parse_network(value: &str) -> Option<IpNet> {
    let single_address = value.parse::<IpAddr>().map(IpNet::from);
    single_address.ok().or_else(|| value.parse().ok())
}

#[cfg(test)]
mod tests {
    use super::*;

    const REQUIRED_VARIABLES: [(&str, &str); 4] = [
        ("DATABASE_URL", "postgres://localhost/sleevepick"),
        ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
        ("SMTP_URL", "smtps://smtp.example.com"),
        ("MAIL_FROM", "Sleevepick <sign-in@example.com>"),
    ];

    fn parse_with(overrides: &[(&str, &str)]) -> Result<Settings, SettingsError> {
        let variables = REQUIRED_VARIABLES.iter().chain(overrides);
        Settings::parse(&variables.map(|&(k, v)| (k.into(), v.into())).collect())
    }

    fn get_error_message(name: &str, value: &str) -> String {
        let result = parse_with(&[(name, value)]);
        result.err().expect(value).to_string()
    }

    #[test]
    fn defaults_to_loopback_without_cors_or_proxies() {
        let settings = parse_with(&[]).unwrap();

        assert!(settings.bind_address.ip().is_loopback());
        assert!(settings.cors_origins.is_empty());
        assert!(settings.trusted_proxies.is_empty());
    }

    #[test]
    fn names_a_missing_variable() {
        for (name, _) in REQUIRED_VARIABLES {
            assert_eq!(get_error_message(name, ""), format!("{name} is not set"));
        }
    }

    #[test]
    fn names_an_invalid_variable_without_its_value() {
        for (name, value) in [
            ("DATABASE_URL", "mysql://localhost/sleevepick"),
            ("JWT_SECRET", "0123456789abcdef"),
            ("JWT_SECRET", "secretsecretsecretsecretsecretsecret"),
            ("SMTP_URL", "smtp://user:password@smtp.example.com"),
            ("SMTP_URL", "smtp://smtp.example.com?tls=opportunistic"),
            ("MAIL_FROM", "Sleevepick"),
            ("BIND_ADDRESS", "8080"),
            ("CORS_ORIGINS", "*"),
            ("TRUSTED_PROXIES", "proxy.example.com"),
            ("DATABASE_POOL_SIZE", "0"),
        ] {
            let message = get_error_message(name, value);
            assert!(message.starts_with(name), "{message}");
            assert!(!message.contains(value), "{message}");
        }
    }

    #[test]
    fn accepts_encrypted_or_loopback_smtp() {
        for url in [
            "smtp://smtp.example.com?tls=required",
            "smtp://127.0.0.1:1025",
            "smtp://localhost",
        ] {
            assert!(parse_with(&[("SMTP_URL", url)]).is_ok(), "{url}");
        }
    }

    #[test]
    fn reads_proxies_as_addresses_or_networks() {
        let settings = parse_with(&[("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")]).unwrap();

        let expected = ["127.0.0.1/32", "10.0.0.0/8"].map(|text| text.parse::<IpNet>().unwrap());
        assert_eq!(settings.trusted_proxies, expected);
    }
}
