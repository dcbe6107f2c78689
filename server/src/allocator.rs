//! Makes glibc return large buffers to the operating system, as other allocators do.

/// glibc's initial value. Actix's full read buffers, request bodies and Argon2 buffers exceed it.
const MMAP_THRESHOLD_BYTES: libc::c_int = 128 * 1024;
/// Holds the rows of one pull page, so that the heap does not shrink and grow for each request.
const TRIM_THRESHOLD_BYTES: libc::c_int = 4 * 1024 * 1024;

/// By default glibc raises both thresholds to fit the largest buffer freed so far. Large buffers
/// then fragment the heap of each thread and stay resident after a burst of requests.
pub fn configure_allocator() {
    // SAFETY: `mallopt` takes no pointer, and `main` calls this before it starts another thread.
    unsafe {
        libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES);
        libc::mallopt(libc::M_TRIM_THRESHOLD, TRIM_THRESHOLD_BYTES);
    }
}
