use std::net::{IpAddr, Ipv4Addr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use ipnet::IpNet;

/// One subscriber usually controls a whole /64.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// The network that rate limits count the request against.
///
/// `X-Forwarded-For` is read from the right and only while the sender is a trusted proxy, because
/// a client can write anything into the entries on the left.
pub fn get_client_network(request: &HttpRequest, trusted_proxies: &[IpNet]) -> IpNet {
    let mut forwarded_addresses = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev()
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

    let peer_address = request.peer_addr().map(|peer| peer.ip().to_canonical());
    let mut address = peer_address.unwrap_or(Ipv4Addr::UNSPECIFIED.into());
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(forwarded_address) = forwarded_addresses.next()
    {
        address = forwarded_address.to_canonical();
    }

    match address {
        IpAddr::V4(_) => address.into(),
        IpAddr::V6(_) => IpNet::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH).trunc(),
    }
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_network(peer: &str, forwarded_for: &str) -> String {
        let request = TestRequest::default()
            .peer_addr(peer.parse().unwrap())
            .insert_header((X_FORWARDED_FOR, forwarded_for))
            .to_http_request();
        get_client_network(&request, &["10.0.0.0/8".parse().unwrap()]).to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(resolve_network("192.0.2.1:1", "192.0.2.9"), "192.0.2.1/32");
    }

    #[test]
    fn takes_the_last_address_that_is_not_a_trusted_proxy() {
        let network = resolve_network("10.0.0.1:1", "192.0.2.9, 192.0.2.1, 10.0.0.2");

        assert_eq!(network, "192.0.2.1/32");
    }

    #[test]
    fn groups_ipv6_addresses_by_subscriber_prefix() {
        assert_eq!(resolve_network("[2001:db8::7]:1", ""), "2001:db8::/64");
    }

    #[test]
    fn treats_an_ipv4_mapped_address_as_ipv4() {
        assert_eq!(resolve_network("[::ffff:192.0.2.1]:1", ""), "192.0.2.1/32");
    }
}
