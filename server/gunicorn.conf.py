"""gunicorn reads this file when it is started in this directory."""

import gc
import importlib
import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("BIND", "127.0.0.1:8000")

worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Below DATABASE_POOL_SIZE, so that no request waits for a connection.
threads = 4
# Longer than a proxy's usual 60 s idle timeout, so the proxy never reuses a closing connection.
keepalive = 75

# The request log replaces gunicorn's access log, which would record query strings.
accesslog = None
# The process is managed by signals. The socket's default path is shared by all of a user's servers.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Django would otherwise import the views during the worker's first request.
    importlib.import_module("config.urls")
    # A long list triggers full collections, which would each traverse every imported module.
    gc.freeze()
