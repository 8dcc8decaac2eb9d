import gevent
from gunicorn.workers.ggevent import GeventWorker

from veranda.operations.task_worker import run_task_worker
from veranda.realtime.admission import enforce_handshake_timeout_forever
from veranda.realtime.setup import close_sockets_on_shutdown, run_heartbeat

NOTIFY_INTERVAL_SECONDS = 1


class Worker(GeventWorker):
    """A gunicorn process that either serves requests and sockets, or runs Celery."""

    is_task_worker = False

    def init_process(self) -> None:
        if self.is_task_worker:
            # It accepts no connections, so the kernel must queue none for it.
            while self.sockets:
                self.sockets.pop().close()
        super().init_process()

    def run(self) -> None:
        if self.is_task_worker:
            self.run_tasks()
        else:
            self.serve_requests()

    def serve_requests(self) -> None:
        gevent.spawn(run_heartbeat, self.wsgi)
        gevent.spawn(enforce_handshake_timeout_forever, self.wsgi.extensions["socketio"].server)
        gevent.spawn(close_sockets_on_shutdown, self.wsgi, lambda: not self.alive)
        # With several workers, gunicorn accepts one connection per loop iteration, so requests
        # time out in the backlog of a mass reconnect. No web worker shares its listening socket.
        self.cfg.set("workers", 1)
        super().run()

    def run_tasks(self) -> None:
        gevent.spawn(self.notify_master_forever)
        run_task_worker(self.wsgi)

    def notify_master_forever(self) -> None:
        """The master replaces a worker that stops calling `notify`."""
        while True:
            self.notify()
            gevent.sleep(NOTIFY_INTERVAL_SECONDS)
