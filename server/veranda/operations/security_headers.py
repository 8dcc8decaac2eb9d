from flask import Response

# Strict-Transport-Security is left to the proxy, which terminates TLS.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def add_security_headers(response: Response) -> Response:
    """Add each default header that the view did not set."""
    existing_names = set(response.headers.keys())
    for name, value in DEFAULT_HEADERS.items():
        if name not in existing_names:
            response.headers.add(name, value)
    return response
