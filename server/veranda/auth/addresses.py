from ipaddress import IPv6Address, IPv6Network

# A site gets up to a /48, and its hosts can use any address in it.
IPV6_SITE_PREFIX_LENGTH = 48


def normalize_address(address: str) -> str:
    """Return one value for all IPv6 addresses of a site, as its router does for IPv4."""
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    site = IPv6Network((ipv6_address.packed, IPV6_SITE_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or site)
