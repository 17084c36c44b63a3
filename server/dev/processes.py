import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO

SERVER_DIRECTORY = Path(__file__).parent.parent
WORKER_ARGUMENTS = ["celery", "--app=app.worker", "--quiet", "worker", "--pool=solo"]
TERMINATION_TIMEOUT_SECONDS = 10


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_module(
    arguments: Sequence[str],
    *,
    environment: Mapping[str, str] | None = None,
    output: IO[str] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments` for the duration of the context."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **(environment or {})},
        stdout=output,
        stderr=output,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(TERMINATION_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()
