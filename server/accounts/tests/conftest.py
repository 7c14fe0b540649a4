import pytest
from aiosmtpd.controller import Controller

from accounts.tests.mail import Mailbox, find_free_port


@pytest.fixture
def mailbox(settings):
    """Point the SMTP backend at a real server on loopback, and return its handler."""
    handler = Mailbox()
    controller = Controller(handler, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = controller.hostname
    settings.EMAIL_PORT = controller.port
    yield handler
    handler.resume_event.set()
    controller.stop()
