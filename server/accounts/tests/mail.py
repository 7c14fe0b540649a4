import asyncio
import email
import email.policy
import re
import socket
import threading

from accounts.services.password_links import reset_executor


class Mailbox:
    """An aiosmtpd handler. It hangs while `resume_event` is clear."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self.resume_event = threading.Event()
        self.resume_event.set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        await asyncio.to_thread(self.resume_event.wait)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return self.reply

    def get_last_link(self):
        return re.search(r"http\S+", self.messages[-1].get_content()).group()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_for_reset_emails():
    # The executor has one thread, so this task runs after all earlier ones.
    reset_executor.submit(lambda: None).result(timeout=30)
