import os

wsgi_app = "dev.app:create_dev_app()"
bind = os.environ.get("API_BIND", "127.0.0.1:8000")
worker_class = "gevent"
graceful_timeout = 1
control_socket_disable = True
# Longer than its clients keep an idle connection, so that none reuses one that is being closed.
keepalive = 600
