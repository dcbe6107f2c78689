//! Prints the OpenAPI document: `cargo run --bin openapi > openapi.json`.

fn main() -> serde_json::Result<()> {
    print!("{}", sleevepick_server::render_openapi()?);
    Ok(())
}
