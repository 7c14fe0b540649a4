import logging
import socket
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from django.test import override_settings


class RejectingHandler:
    async def handle_DATA(self, *_arguments: object) -> str:  # noqa: N802 - aiosmtpd's hook name
        return "554 Transaction failed"


@contextmanager
def use_rejecting_smtp_server() -> Iterator[None]:
    """Send Django's mail to a real SMTP server on loopback that rejects every message."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
    controller = Controller(RejectingHandler(), hostname=host, port=port)
    controller.start()
    # The expected failure would otherwise be logged in the test output.
    logger = logging.getLogger("accounts.services.password_links")
    logger.disabled = True
    try:
        with override_settings(
            EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
            EMAIL_HOST=host,
            EMAIL_PORT=port,
        ):
            yield
    finally:
        logger.disabled = False
        controller.stop()
