"""The record of who changed what in a community."""
