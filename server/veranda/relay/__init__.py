"""The media relay: a client of Janus and its VideoRoom plugin."""
