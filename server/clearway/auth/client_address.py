from ipaddress import IPv6Address, IPv6Network

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Return the rate limit key of `host`. One IPv6 subscriber controls a whole network."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
