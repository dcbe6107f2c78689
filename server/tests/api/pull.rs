use std::cell::Cell;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::*;

/// Holds each commit for up to 5 ms, which reorders commits unless the cursor prevents it.
const DELAY_COMMITS: &str = "
    CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_sleep(random() * 0.005); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER delay_commit AFTER INSERT ON records
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delay_commit()";

fn get_rows<'a>(page: &'a Value, table: &str) -> &'a [Value] {
    page[table].as_array().unwrap()
}

#[tokio::test]
async fn new_account_has_an_empty_page() {
    let (_app, device) = TestApp::start_signed_in().await;

    let expected = json!({
        "records": [], "draws": [], "duplicateGroups": [], "purgedRecordIds": [],
        "lastPulledAt": "1970-01-01T00:00:00.000Z", "hasMore": false,
    });
    assert_eq!(device.pull().await, expected);
}

#[tokio::test]
async fn pull_with_nothing_new_keeps_the_cursor() {
    let (_app, device) = TestApp::start_signed_in().await;
    device.push_record(&create_record()).await;
    let first_page = device.pull().await;

    let page = device.pull_after(&first_page).await;

    assert_eq!(page, with_changes(&first_page, json!({ "records": [] })));
}

#[tokio::test]
async fn cursor_follows_arrival_rather_than_update_time() {
    let (_app, device) = TestApp::start_signed_in().await;
    device.push_record(&create_record()).await;
    let first_page = device.pull().await;
    let offline_edit = with_changes(&create_record(), json!({ "updatedAt": EARLIER }));

    device.push_record(&offline_edit).await;

    let page = device.pull_after(&first_page).await;
    assert_eq!(page["records"], json!([offline_edit]));
}

#[tokio::test]
async fn cursor_advances_when_the_database_clock_is_behind_it() {
    let (app, device) = TestApp::start_signed_in().await;
    let set_future_cursor = "UPDATE users SET last_changed_at = '2999-01-01T00:00:00Z'";
    app.database.execute(set_future_cursor).await;
    let (first_page, record) = (device.pull().await, create_record());

    device.push_record(&record).await;

    let page = device.pull_after(&first_page).await;
    assert_eq!(page["records"], json!([record]));
}

#[tokio::test]
async fn pages_end_on_a_change_and_hold_every_row_once() {
    let (_app, device) = TestApp::start_signed_in().await;
    let (records, draws) = (
        create_rows(1500, create_record),
        create_rows(3000, create_draw),
    );
    for (records, draws) in records.chunks(300).zip(draws.chunks(600)) {
        let batch = json!({ "records": records, "draws": draws, "duplicateGroups": [] });
        device.push(&batch).await;
    }

    let first_page = device.pull().await;
    let second_page = device.pull_after(&first_page).await;
    let pages = [first_page, second_page];

    assert_eq!([&pages[0]["hasMore"], &pages[1]["hasMore"]], [true, false]);
    for (table, expected) in [("records", records), ("draws", draws)] {
        let pulled_rows = pages.iter().flat_map(|page| get_rows(page, table));
        assert_eq!(list_ids(pulled_rows), list_ids(&expected));
    }
}

#[tokio::test]
async fn polling_reader_misses_no_row_of_four_concurrent_writers() {
    let (app, device) = TestApp::start_signed_in().await;
    let second_instance = app.start_second_instance().await;
    let writers = [device.clone(), device.with_server(&second_instance)];
    app.database.execute(DELAY_COMMITS).await;
    let records = create_rows(400, create_record);
    let mut page = device.pull().await;
    let is_writing = Cell::new(true);

    let write_all = async {
        let shares = records.chunks(100).zip(writers.iter().cycle());
        join_all(shares.map(async |(share, writer)| {
            for record in share {
                writer.push_record(record).await;
            }
        }))
        .await;
        is_writing.set(false);
    };
    let poll_until_finished = async {
        let mut pulled_records = Vec::new();
        loop {
            let is_last_pull = !is_writing.get();
            page = device.pull_after(&page).await;
            pulled_records.extend_from_slice(get_rows(&page, "records"));
            if is_last_pull {
                return pulled_records;
            }
        }
    };
    let ((), pulled_records) = tokio::join!(write_all, poll_until_finished);

    assert_eq!(list_ids(&pulled_records), list_ids(&records));
}
