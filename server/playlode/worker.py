"""The production entry of the Celery worker and of beat."""

from playlode.celery_app import create_celery_app
from playlode.wsgi import app as flask_app

app = create_celery_app(flask_app)
