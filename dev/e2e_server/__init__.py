"""The real server on a scratch database, with the endpoints that end-to-end tests control it by."""
