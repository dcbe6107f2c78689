use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432";

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: Url,
    pub pool: PgPool,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("sleevepick_test_{}", Uuid::new_v4().simple());
        execute_maintenance(format!("CREATE DATABASE {name}")).await;
        let url = get_database_url(&name);
        let pool = PgPoolOptions::new().max_connections(4);
        let pool = pool.connect_lazy(url.as_str()).unwrap();
        Self { name, url, pool }
    }

    pub async fn execute(&self, sql: &str) {
        let query = sqlx::raw_sql(AssertSqlSafe(sql));
        query.execute(&self.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")));
        query.fetch_one(&self.pool).await.unwrap()
    }

    /// Moves every stored deadline and start time back, as if `interval` had passed.
    pub async fn advance_time(&self, interval: &str) {
        let offset = format!("interval '{interval}'");
        self.execute(&format!(
            "UPDATE sign_in_codes SET expires_at = expires_at - {offset};
             UPDATE sessions SET expires_at = expires_at - {offset};
             UPDATE rate_limits
                 SET expiry_times = ARRAY(SELECT expiry - {offset} FROM unnest(expiry_times) expiry);
             UPDATE records SET deletion_received_at = deletion_received_at - {offset};
             UPDATE covers SET unreferenced_since = unreferenced_since - {offset};
             UPDATE backups SET started_at = started_at - {offset};"
        ))
        .await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's own runtime cannot be entered twice.
        let cleanup = std::thread::spawn(|| {
            let runtime = tokio::runtime::Runtime::new().unwrap();
            runtime.block_on(execute_maintenance(statement));
        });
        cleanup.join().ok();
    }
}

fn get_database_url(name: &str) -> Url {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&url).expect("DATABASE_URL is not a URL");
    url.set_path(name);
    url
}

async fn execute_maintenance(statement: String) {
    let mut connection = PgConnection::connect(get_database_url("postgres").as_str())
        .await
        .expect("cannot connect to PostgreSQL; set DATABASE_URL");
    let query = sqlx::raw_sql(AssertSqlSafe(statement));
    query.execute(&mut connection).await.unwrap();
}
