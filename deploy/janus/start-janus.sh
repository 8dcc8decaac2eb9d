#!/bin/sh
# Runs Janus with this directory's configuration. Development, tests and production all use it.
# docs/calls.md lists the environment variables. Arguments are passed on to `janus`.
set -eu

case "${JANUS_API_SECRET:-}" in
  '' | *[!A-Za-z0-9_-]*)
    echo 'JANUS_API_SECRET must be set, and contain only letters, digits, "_" and "-".' >&2
    exit 1
    ;;
esac

config_directory=$(mktemp -d)
for template in "$(dirname "$0")"/*.jcfg; do
  sed -e "s/@JANUS_API_SECRET@/$JANUS_API_SECRET/" \
    -e "s/@JANUS_API_ADDRESS@/${JANUS_API_ADDRESS:-127.0.0.1}/" \
    -e "s/@JANUS_API_PORT@/${JANUS_API_PORT:-8088}/" \
    -e "s/@JANUS_RTP_PORT_RANGE@/${JANUS_RTP_PORT_RANGE:-20000-20999}/" \
    "$template" >"$config_directory/$(basename "$template")"
done

if [ -n "${JANUS_PUBLIC_IP:-}" ]; then
  set -- "--nat-1-1=$JANUS_PUBLIC_IP" --keep-private-host "$@"
else
  set -- --ice-lite "$@"
fi

exec janus "--configs-folder=$config_directory" "$@"
