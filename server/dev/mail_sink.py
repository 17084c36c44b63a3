from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller


class CallbackHandler(handlers.Message):
    def __init__(self, on_message: Callable[[Message], None]) -> None:
        super().__init__()
        self._on_message = on_message

    def handle_message(self, message: Message) -> None:
        self._on_message(message)


@contextmanager
def run_mail_sink(port: int, on_message: Callable[[Message], None]) -> Iterator[None]:
    """Run a loopback SMTP server that passes each message to `on_message`."""
    controller = Controller(
        CallbackHandler(on_message), hostname="127.0.0.1", port=port, server_hostname="localhost"
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def get_message_text(message: Message) -> str:
    payloads = (part.get_payload(decode=True) for part in message.walk())
    return "".join(payload.decode() for payload in payloads if isinstance(payload, bytes))


def print_message(message: Message) -> None:
    print(f"Mail to {message['To']}: {message['Subject']}\n{get_message_text(message)}", flush=True)
