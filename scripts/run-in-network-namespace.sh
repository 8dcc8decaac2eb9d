#!/bin/sh
# Runs a command in a network namespace of its own, so that call media never leaves the machine.
# Janus ignores loopback, so the namespace gets an interface, named in E2E_MEDIA_INTERFACE.
# Where that is not possible, the command runs as it is, and the call tests are skipped.
set -eu

case "${DATABASE_URL:-postgresql:///}" in
  *:///*) unshare --map-root-user --net true 2>/dev/null || exec "$@" ;;
  # From the namespace, PostgreSQL is reachable only through its Unix socket.
  *) exec "$@" ;;
esac

export E2E_MEDIA_INTERFACE=media0
export PGUSER="${PGUSER:-$(id -un)}"
exec unshare --map-root-user --net sh -ec '
  ip link set lo up
  ip link add "$E2E_MEDIA_INTERFACE" type veth peer name peer0
  ip address add 10.99.0.1/24 dev "$E2E_MEDIA_INTERFACE"
  ip link set "$E2E_MEDIA_INTERFACE" up
  ip link set peer0 up
  exec "$@"
' sh "$@"
