from queue import Queue
from unittest.mock import Mock

import pytest
from socketio import Client, exceptions
from sqlalchemy import exc

from playlode.accounts import sockets
from playlode.celery_app import create_celery_app
from tests.helpers.factories import create_player, earn_xp
from tests.helpers.prizes import create_draw, create_drop, enter_draw

EVENT_TIMEOUT_SECONDS = 60


def receive_events(client):
    """Return what was sent so far. Redis keeps the order, so a broadcast marks the end."""
    create_drop()
    events = []
    while (event := client.receive(EVENT_TIMEOUT_SECONDS))[0] != "dropChanged":
        events.append(event)
    return events


def test_invalid_token_is_refused_with_its_error_code(api_url):
    client, refusals = Client(request_timeout=EVENT_TIMEOUT_SECONDS), Queue()
    client.on("connect_error", refusals.put)

    client.connect(api_url, auth={"token": "invalid"}, transports=["websocket"], wait=False)
    refusal = refusals.get(timeout=EVENT_TIMEOUT_SECONDS)
    client.disconnect()

    assert refusal == {"message": "token_invalid"}


def test_connection_during_a_database_outage_is_refused(app, monkeypatch):
    monkeypatch.setattr(sockets, "authenticate_token", Mock(side_effect=exc.TimeoutError))

    with app.app_context(), pytest.raises(exceptions.ConnectionRefusedError) as refusal:
        sockets.accept_connection({"token": "any"})

    assert refusal.value.error_args == {"message": "service_unavailable"}


def test_private_event_from_another_process_reaches_its_user(connect_socket):
    player = create_player()
    client = connect_socket(player.access_token)

    earn_xp(player, 10)

    assert receive_events(client) == [["balanceChanged", {"xpBalance": 10, "ticketBalance": 0}]]


def test_private_event_does_not_reach_another_user(connect_socket):
    client = connect_socket(create_player().access_token)

    earn_xp(create_player(), 10)

    assert receive_events(client) == []


def test_signed_out_socket_gets_no_more_private_events(connect_socket):
    player = create_player()
    client = connect_socket(player.access_token)
    player.post("/auth/sign-out")
    player.create_session()

    earn_xp(player, 10)

    assert receive_events(client) == [["accountChanged", {}]]


@pytest.fixture
def winner():
    player = create_player(ticket_balance=3)
    enter_draw(player, create_draw(prizeXp=2500))
    return player


@pytest.fixture
def worker_payloads(app, worker, connect_socket, winner):
    """By event name, the last payload that `winner` receives when a Celery worker closes a draw."""
    client = connect_socket(winner.access_token)
    receive_events(client)
    create_celery_app(app).send_task("close_due_draws")
    return dict(client.receive(EVENT_TIMEOUT_SECONDS) for _ in range(4))


def test_worker_broadcasts_the_result(winner, worker_payloads):
    assert worker_payloads["drawChanged"]["winnerId"] == str(winner.id)


def test_worker_sends_the_winner_the_new_balance(worker_payloads):
    assert worker_payloads["balanceChanged"]["xpBalance"] == 2500


def test_worker_sends_the_winner_the_notification(worker_payloads):
    assert worker_payloads["notificationCreated"]["title"] == "You won Weekend jackpot!"
