"""The production entry of the Celery worker and of beat."""

from playlode.wsgi import celery_app

app = celery_app
