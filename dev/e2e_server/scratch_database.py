import os

from django.db import connection, connections
from django.db.backends.postgresql.base import DatabaseWrapper
from django.utils import timezone

from accounts.models import Staff
from databases import (
    connect_to_server,
    create_database,
    drop_database,
    get_database_name,
    has_database,
)
from demo_data.loader import load_demo_data

MIGRATION_TABLES = {"django_migrations", "django_content_type", "auth_permission"}


class ScratchDatabase:
    """This process's copy of the run's template, which is migrated and holds one admin."""

    def __init__(self) -> None:
        self.template_name = get_database_name()
        self.demo_template_name = f"{self.template_name}_demo"
        self.copy_count = 0
        self._switch_to_copy(self.template_name)
        self.admin = Staff.objects.get()

    def reset_to_empty(self) -> None:
        self._truncate_tables()
        self.admin.save(force_insert=True)

    def reset_to_demo_data(self) -> None:
        with connect_to_server() as server:
            # The first worker that needs the demo template builds it, and the others wait.
            server.execute("SELECT pg_advisory_lock(hashtext(%s))", [self.demo_template_name])
            if not has_database(server, self.demo_template_name):
                self._truncate_tables()
                load_demo_data(now=timezone.now())
                create_database(server, self.demo_template_name, template=_disconnect())
            previous_name = _disconnect()
            self._switch_to_copy(self.demo_template_name)
            drop_database(server, previous_name)

    def _switch_to_copy(self, template_name: str) -> None:
        self.copy_count += 1
        name = f"{self.template_name}_{os.getpid()}_{self.copy_count}"
        with connect_to_server() as server:
            create_database(server, name, template=template_name)
        connection.settings_dict["NAME"] = name

    def _truncate_tables(self) -> None:
        tables = set(connection.introspection.table_names()) - MIGRATION_TABLES
        with connection.cursor() as cursor:
            cursor.execute(f"TRUNCATE {', '.join(tables)} RESTART IDENTITY")


def _disconnect() -> str:
    """Close every connection to the current database, and return its name."""
    wrapper = connections["default"]
    assert isinstance(wrapper, DatabaseWrapper)
    wrapper.close()
    wrapper.close_pool()
    return str(wrapper.settings_dict["NAME"])
