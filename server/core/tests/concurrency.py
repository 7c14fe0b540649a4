import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_in_parallel(functions):
    """Start the functions together, each on its own connection, and return their results.

    The calling test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait(timeout=30)
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
