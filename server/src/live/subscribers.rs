use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast::{Receiver, Sender};
use uuid::Uuid;

use super::Event;

const EVENT_BUFFER_SIZE: usize = 16;

/// This instance's open sockets, by user.
#[derive(Default)]
pub struct Subscribers(Mutex<HashMap<Uuid, Sender<Event>>>);

impl Subscribers {
    pub(super) fn subscribe(&self, user_id: Uuid) -> Receiver<Event> {
        self.lock_senders()
            .entry(user_id)
            .or_insert_with(|| Sender::new(EVENT_BUFFER_SIZE))
            .subscribe()
    }

    /// Forgets the users whose sockets have all closed.
    pub(super) fn remove_unused(&self) {
        self.lock_senders()
            .retain(|_, sender| sender.receiver_count() > 0);
    }

    pub(super) fn send_to_user(&self, user_id: Uuid, event: Event) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            sender.send(event).ok();
        }
    }

    pub(super) fn send_to_all(&self, event: Event) {
        for sender in self.lock_senders().values() {
            sender.send(event).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<Event>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
