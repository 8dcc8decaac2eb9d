"""The development entry point, its stand-ins and the seed data. Not part of a release."""
