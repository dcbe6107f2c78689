use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};

use super::{ServerProcess, WAIT_TIMEOUT, create_batch, get_cover_path};

/// One device's view of the API.
#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    pub address: String,
    pub token: Option<String>,
}

impl Client {
    pub fn new(server: &ServerProcess) -> Self {
        let builder = reqwest::Client::builder().no_proxy().timeout(WAIT_TIMEOUT);
        Self {
            http: builder.build().unwrap(),
            address: server.address.clone(),
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn with_server(&self, server: &ServerProcess) -> Self {
        Self {
            address: server.address.clone(),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        let request = self.http.request(method, url);
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn delete(&self, path: &str) -> Response {
        let request = self.build_request(Method::DELETE, path);
        request.send().await.unwrap()
    }

    pub async fn post(&self, path: &str, json: impl ToString) -> Response {
        self.build_request(Method::POST, path)
            .header("content-type", "application/json")
            .body(json.to_string())
            .send()
            .await
            .unwrap()
    }

    pub async fn upload(&self, path: &str, content: &[u8]) -> Response {
        let form = Form::new().part("file", Part::bytes(content.to_vec()));
        let request = self.build_request(Method::PUT, path).multipart(form);
        request.send().await.unwrap()
    }

    pub async fn download(&self, path: &str) -> Vec<u8> {
        let response = self.get(path).await.error_for_status().unwrap();
        response.bytes().await.unwrap().to_vec()
    }

    pub async fn store_cover(&self, image: &[u8]) {
        let response = self.upload(&get_cover_path(image), image).await;
        assert_eq!(response.status(), 204);
    }

    pub async fn request_code(&self, email: &str) -> Response {
        self.post("/auth/code", json!({ "email": email })).await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Response {
        let body = json!({ "email": email, "code": code });
        self.post("/auth/verify", body).await
    }

    pub async fn push(&self, batch: &Value) -> Value {
        read_json(self.post("/sync", batch).await).await
    }

    pub async fn push_rows(&self, table: &str, rows: &[Value]) -> Value {
        self.push(&create_batch(table, rows)).await
    }

    pub async fn push_record(&self, record: &Value) -> Value {
        self.push_rows("records", std::slice::from_ref(record))
            .await
    }

    pub async fn pull(&self) -> Value {
        read_json(self.get("/sync").await).await
    }

    pub async fn pull_after(&self, previous_page: &Value) -> Value {
        let cursor = previous_page["lastPulledAt"].as_str().unwrap();
        read_json(self.get(&format!("/sync?since={cursor}")).await).await
    }
}

pub async fn read_json(response: Response) -> Value {
    assert_eq!(response.status(), 200);
    response.json().await.unwrap()
}

/// Checks the status, and that the body has the shared error shape with this `code`.
pub async fn assert_error(response: Response, status: u16, code: &str) {
    let actual_status = response.status().as_u16();
    let body: Value = response.json().await.expect("the body is not JSON");
    assert_eq!((actual_status, &body["code"]), (status, &json!(code)));
    assert!(body["message"].is_string());
}
