"""Commands of the Playwright harness. DATABASE_URL names the run's template database.

serve: print the origin of a new server, and run it until stdin closes.
drop: drop the template and every database that was copied from it.
"""

import argparse
import logging
import os
import sys
from tempfile import TemporaryDirectory
from threading import Thread

import django
from werkzeug.serving import make_server

from databases import connect_to_server, drop_database, get_database_name


def serve() -> None:
    with TemporaryDirectory() as media_root:
        server = make_server("127.0.0.1", 0, lambda *_: [], threaded=True)
        origin = f"http://127.0.0.1:{server.port}"
        os.environ.update(PUBLIC_URL=origin, MEDIA_ROOT=media_root, EMAIL_URL="memorymail://")
        django.setup()
        # Request logs and the 4xx responses that tests provoke would flood the test output.
        logging.disable(logging.WARNING)

        # Its models can be imported only after django.setup().
        from e2e_server.application import create_application

        server.app = create_application()
        Thread(target=server.serve_forever, daemon=True).start()
        sys.stdout.write(f"{origin}\n")
        sys.stdin.read()


def drop_databases() -> None:
    with connect_to_server() as server:
        rows = server.execute(
            "SELECT datname FROM pg_database WHERE starts_with(datname || '_', %s)",
            [f"{get_database_name()}_"],
        ).fetchall()
        for (name,) in rows:
            drop_database(server, name)


COMMANDS = {"serve": serve, "drop": drop_databases}
parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("command", choices=COMMANDS)
COMMANDS[parser.parse_args().command]()
