import socket
import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


def create_api_client(account):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(account)}")
    return client


def run_concurrently(function, count):
    """Call `function()` in `count` threads that start together, and return the results.

    The test needs `pytest.mark.django_db(transaction=True)`, so that the threads see its rows.
    """
    barrier = threading.Barrier(count)

    def run_in_thread():
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(count) as executor:
        futures = [executor.submit(run_in_thread) for _ in range(count)]
        return [future.result() for future in futures]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
