from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from dev.processes import wait_until
from tests.helpers.context import open_transaction

_IS_BLOCKING_SELECT = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def send_request_between(first_step, send_request, second_step):
    """Run both steps in one transaction, the second once the request waits for the first's lock.

    Return the response. If the lock orders differ, PostgreSQL aborts one of the two transactions.
    """
    with ThreadPoolExecutor(1) as executor, open_transaction() as session:
        first_step()
        response_future = executor.submit(send_request)
        wait_until(lambda: session.scalar(_IS_BLOCKING_SELECT), "a blocked request")
        second_step()
    return response_future.result()


def run_in_parallel(actions):
    """Start every action at the same moment, each in its own thread, and return their results."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
