from threading import Thread

from kitayo.mail.wake_signal import WakeSignal
from tests.support import wait_until


def start_waiting_thread(signal):
    waiter_count = len(signal._waiters)
    thread = Thread(target=signal.wait, daemon=True)
    thread.start()
    wait_until(lambda: len(signal._waiters) > waiter_count)
    return thread


def test_set_releases_only_the_thread_that_waited_last():
    signal = WakeSignal()
    first_thread = start_waiting_thread(signal)
    last_thread = start_waiting_thread(signal)

    signal.set()

    wait_until(lambda: not last_thread.is_alive())
    assert first_thread.is_alive()


def test_set_without_a_waiter_releases_only_the_next_wait():
    signal = WakeSignal()

    signal.set()
    signal.wait()

    assert start_waiting_thread(signal).is_alive()
