from redis import Redis

from dev.processes import wait_until


def wait_for_subscription(settings):
    """An API process subscribes to Redis in the background when its first socket connects."""
    channel = f"{settings.redis_namespace}:sockets"
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_channels(channel), f"a subscriber of channel={channel}")
