"""The server as a WSGI application that runs inside a test's transaction."""

from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from werkzeug import Response


def django_application(environ, start_response):
    # Django's own test client does the same: closing the connection would end the transaction.
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    try:
        response = Response.from_app(WSGIHandler(), environ, buffered=True)
    finally:
        request_started.connect(close_old_connections)
        request_finished.connect(close_old_connections)
    return response(environ, start_response)
