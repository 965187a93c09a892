"""Production settings, which gunicorn reads from its working directory."""

import os

wsgi_app = "playlode.wsgi:app"
bind = os.environ.get("API_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Do not preload the application: psycopg cooperates with gevent only if it is imported after the
# worker has patched the standard library.
worker_class = "gevent"
worker_connections = 5000
# Longer than the proxy keeps an idle connection, so that the proxy is the one to close it.
keepalive = 75
control_socket_disable = True
