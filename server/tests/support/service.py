import os
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil

from tests.support.processes import is_port_open, wait_until

TIMEOUT_SECONDS = 90


class Service:
    """A program, with its child processes, that a test can stop and start again."""

    def __init__(self, command, log_path, *, port=None, stop_signal=signal.SIGTERM, **options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.stop_signal = stop_signal
        self.options = options
        self.process = None

    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start(self):
        """Does nothing when the program is running."""
        if self.is_running():
            return
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, process_group=0, **self.options
            )
        if self.port:
            wait_until(lambda: is_port_open(self.port) or not self.is_running(), TIMEOUT_SECONDS)
        assert self.is_running(), self.read_log()

    def stop(self):
        self.process.send_signal(self.stop_signal)
        self.process.wait(TIMEOUT_SECONDS)

    def kill(self):
        if self.is_running():
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        yield
        self.start()

    def read_log(self):
        return self.log_path.read_text()

    def clear_log(self):
        self.log_path.write_text("")


class GunicornService(Service):
    """A server with one web worker and one task worker."""

    def get_web_worker(self):
        return wait_until(self.find_workers)["web"]

    def get_task_worker(self):
        return wait_until(self.find_workers)["task"]

    def find_workers(self):
        """Return each worker's process by role, or None while one of them is starting."""
        workers = {}
        for child in psutil.Process(self.process.pid).children():
            with suppress(psutil.NoSuchProcess):
                is_listening = any(item.status == "LISTEN" for item in child.net_connections())
                if child.status() != psutil.STATUS_ZOMBIE:
                    workers["web" if is_listening else "task"] = child
        return workers if len(workers) == 2 else None

    def measure_web_worker_growth_mib(self, function):
        """Call `function`, and return how far the web worker's resident memory rose at its peak."""
        process_directory = Path(f"/proc/{self.get_web_worker().pid}")
        # The value 5 resets the peak to the current size.
        (process_directory / "clear_refs").write_text("5")
        initial_kib = read_peak_memory_kib(process_directory)
        function()
        return (read_peak_memory_kib(process_directory) - initial_kib) / 1024


def read_peak_memory_kib(process_directory):
    return int((process_directory / "status").read_text().partition("VmHWM:")[2].split()[0])
