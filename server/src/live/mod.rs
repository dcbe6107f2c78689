//! Live updates. Events travel between instances by `LISTEN`/`NOTIFY`, and on to WebSockets.

mod notifications;
pub mod socket;
mod subscribers;

use serde::{Deserialize, Serialize};

pub use notifications::{forward_notifications, publish_event};
pub use subscribers::Subscribers;

#[derive(Clone, Copy, Serialize, Deserialize)]
pub enum Event {
    /// The user's rows changed.
    Changed,
    /// One of the user's sessions ended, so each socket checks its own.
    SessionEnded,
    /// Events may have been lost, so each socket acts as if both of the above had occurred.
    Interrupted,
}
