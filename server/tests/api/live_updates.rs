use crate::support::*;

const UNAUTHORIZED: Frame = Frame::Close(4401);

/// Events arrive in commit order, so a close as the next frame shows that nothing came before it.
async fn assert_no_pending_frame(socket: &mut EventSocket, device: &Client) {
    device.delete("/auth/session").await;
    assert_eq!(socket.read_frame().await, UNAUTHORIZED);
}

#[tokio::test]
async fn push_to_one_instance_notifies_a_socket_on_another() {
    let (app, phone) = TestApp::start_signed_in().await;
    let second_instance = app.start_second_instance().await;
    let tablet = app.sign_in(EMAIL).await.with_server(&second_instance);
    let mut socket = EventSocket::subscribe(&tablet).await;
    let batch = create_mixed_batch();

    let (_, page) = tokio::join!(phone.push(&batch), async {
        assert_eq!(socket.read_frame().await, Frame::Changed);
        tablet.pull().await
    });

    assert_eq!(extract_batch(&page), batch);
}

#[tokio::test]
async fn push_of_another_user_sends_nothing() {
    let (app, device) = TestApp::start_signed_in().await;
    let other_user = app.sign_in(OTHER_EMAIL).await;
    let mut socket = EventSocket::subscribe(&device).await;

    other_user.push_record(&create_record()).await;

    assert_no_pending_frame(&mut socket, &device).await;
}

#[tokio::test]
async fn repeated_push_sends_nothing() {
    let (_app, device) = TestApp::start_signed_in().await;
    let mut socket = EventSocket::subscribe(&device).await;
    let batch = create_mixed_batch();
    device.push(&batch).await;
    assert_eq!(socket.read_frame().await, Frame::Changed);

    device.push(&batch).await;

    assert_no_pending_frame(&mut socket, &device).await;
}

#[tokio::test]
async fn invalid_or_signed_out_token_closes_the_socket() {
    let (_app, device) = TestApp::start_signed_in().await;
    device.delete("/auth/session").await;
    for client in [device.with_token("invalid"), device] {
        let mut socket = EventSocket::connect(&client).await;

        assert_eq!(socket.read_frame().await, UNAUTHORIZED);
    }
}

#[tokio::test]
async fn sign_out_of_another_device_keeps_the_socket_open() {
    let (app, phone) = TestApp::start_signed_in().await;
    let mut socket = EventSocket::subscribe(&phone).await;

    app.sign_in(EMAIL).await.delete("/auth/session").await;

    phone.push_record(&create_record()).await;
    assert_eq!(socket.read_frame().await, Frame::Changed);
}

#[tokio::test]
async fn account_deletion_closes_a_socket_on_another_instance() {
    let (app, phone) = TestApp::start_signed_in().await;
    let second_instance = app.start_second_instance().await;
    let tablet = app.sign_in(EMAIL).await.with_server(&second_instance);
    let mut socket = EventSocket::subscribe(&tablet).await;

    phone.delete("/account").await;

    assert_eq!(socket.read_frame().await, UNAUTHORIZED);
}

#[tokio::test]
async fn change_during_a_database_outage_is_reported_afterwards() {
    let (app, device) = TestApp::start_signed_in().await;
    let (server, proxy) = app.start_instance_behind_proxy().await;
    let mut socket = EventSocket::subscribe(&device.with_server(&server)).await;
    proxy.set_offline(true);
    server.wait_for_log("notification listener failed").await;
    device.push_record(&create_record()).await;

    proxy.set_offline(false);

    assert_eq!(socket.read_frame().await, Frame::Changed);
}

#[tokio::test]
async fn database_outage_closes_a_new_socket_as_temporary() {
    let (app, device) = TestApp::start_signed_in().await;
    let (server, proxy) = app.start_instance_behind_proxy().await;
    proxy.set_offline(true);

    let mut socket = EventSocket::connect(&device.with_server(&server)).await;

    assert_eq!(socket.read_frame().await, Frame::Close(1013));
}

#[tokio::test]
async fn shutdown_closes_the_socket_as_going_away() {
    let (app, device) = TestApp::start_signed_in().await;
    let mut socket = EventSocket::subscribe(&device).await;

    app.server.begin_shutdown().await;

    assert_eq!(socket.read_frame().await, Frame::Close(1001));
}
