import threading


class WakeSignal:
    """An auto-reset event: setting it releases one waiting thread, or else the next one that waits.

    The thread that waited last is released first. Sparse mail thus stays on one open SMTP connection, instead
    of paying for a handshake on each connection in turn.
    """

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._waiters: list[threading.Event] = []
        self._is_set = False

    def set(self) -> None:
        with self._lock:
            if self._waiters:
                self._waiters.pop().set()
            else:
                self._is_set = True

    def wait(self) -> None:
        waiter = threading.Event()
        with self._lock:
            if self._is_set:
                self._is_set = False
                return
            self._waiters.append(waiter)
        waiter.wait()
