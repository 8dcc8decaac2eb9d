#!/bin/sh
# Runs coturn with this directory's configuration. Arguments are passed on to `turnserver`.
set -eu
: "${TURN_SECRET:?must be set}" "${JANUS_ADDRESS:?must be set}"

state_directory=$(mktemp -d)
cat "$(dirname "$0")/turnserver.conf" - >"$state_directory/turnserver.conf" <<END
static-auth-secret=$TURN_SECRET
allowed-peer-ip=$JANUS_ADDRESS
pidfile=$state_directory/turnserver.pid
userdb=$state_directory/turndb
END

exec turnserver -c "$state_directory/turnserver.conf" "$@"
