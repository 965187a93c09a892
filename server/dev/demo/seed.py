"""Builds the demo data through the services, so that it obeys every rule."""

from collections.abc import Callable
from datetime import timedelta

import click
from sqlalchemy import exists, select

from dev.clocks import ManualClock
from dev.demo.accounts import create_demo_accounts
from dev.demo.arenas import simulate_arenas
from dev.demo.content import simulate_content
from dev.demo.daily_tasks import simulate_tasks
from dev.demo.draws import simulate_draws
from dev.demo.drops import simulate_drops
from dev.demo.games import simulate_games
from dev.demo.mining import simulate_mining
from dev.demo.moderation import simulate_moderation
from dev.demo.notifications import simulate_inbox_reading
from dev.demo.redemptions import simulate_redemptions
from dev.demo.referrals import simulate_referrals
from dev.demo.simulation import STEP_COUNT, STEP_INTERVAL, Simulation
from dev.demo.streaks import simulate_streaks
from dev.demo.support import simulate_support
from dev.jobs import run_periodic_jobs
from dev.mail_sink import MailSink
from dev.settings import DevSettings
from dev.tables import create_dev_engine
from playlode.accounts.models import User
from playlode.app import create_app
from playlode.core.clock import SystemClock
from playlode.core.database import db
from playlode.core.dependencies import Dependencies

FEATURE_STEPS: list[Callable[[Simulation], None]] = [
    simulate_content,
    simulate_arenas,
    simulate_inbox_reading,
    simulate_streaks,
    simulate_drops,
    simulate_draws,
    simulate_mining,
    simulate_redemptions,
    simulate_games,
    simulate_support,
    simulate_tasks,
    simulate_referrals,
    simulate_moderation,
]

LAST_STEP_AGE = timedelta(minutes=15)


def seed_demo_data(settings: DevSettings) -> None:
    """Do nothing if the database already has a user."""
    end_time = SystemClock().get_time()
    start_time = end_time - LAST_STEP_AGE - STEP_INTERVAL * (STEP_COUNT - 1)
    clock = ManualClock(start_time - timedelta(hours=1))
    app = create_app(Dependencies(settings, clock, MailSink(create_dev_engine(settings))))
    with app.app_context():
        if db.session.scalar(select(exists(User))):
            return
        click.echo("Creating the demo data")
        simulation = Simulation(clock=clock, end_time=end_time)
        create_demo_accounts(simulation)
        for step_index in range(STEP_COUNT):
            simulation.step_index = step_index
            clock.time = start_time + STEP_INTERVAL * step_index
            run_periodic_jobs()
            for simulate_feature in FEATURE_STEPS:
                simulate_feature(simulation)
        run_periodic_jobs()
