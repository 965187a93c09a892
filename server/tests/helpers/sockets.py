from redis import Redis

from dev.processes import wait_until
from playlode.accounts.guards import authenticate_token
from playlode.accounts.sockets import get_sign_in_room
from tests.helpers.context import open_transaction


def wait_for_subscription(settings):
    """An API process subscribes to Redis in the background when its first socket connects."""
    channel = f"{settings.redis_namespace}:sockets"
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_channels(channel), f"a subscriber of channel={channel}")


def get_room(user):
    with open_transaction():
        return get_sign_in_room(authenticate_token(user.access_token).sign_in_id)
