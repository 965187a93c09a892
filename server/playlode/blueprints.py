"""Every group of routes. Importing this module also imports every model."""

from flask_openapi3.blueprint import APIBlueprint

import playlode.accounts.routes
import playlode.arenas.operator_routes
import playlode.arenas.routes
import playlode.auth.routes
import playlode.daily_tasks.operator_routes
import playlode.daily_tasks.routes
import playlode.deletion.pages
import playlode.deletion.routes
import playlode.draws.operator_routes
import playlode.draws.routes
import playlode.drops.operator_routes
import playlode.drops.routes
import playlode.games.hosting
import playlode.games.operator_routes
import playlode.games.routes
import playlode.home.routes
import playlode.leaderboards.routes
import playlode.ledger.routes
import playlode.mining.routes
import playlode.notifications.routes
import playlode.operator_console.player_routes
import playlode.operator_console.routes
import playlode.profiles.routes
import playlode.redemptions.operator_routes
import playlode.redemptions.routes
import playlode.referrals.routes
import playlode.service_info.routes
import playlode.streaks.routes
import playlode.support.operator_routes
import playlode.support.routes

BLUEPRINTS: list[APIBlueprint] = [
    playlode.accounts.routes.router.blueprint,
    playlode.arenas.operator_routes.router.blueprint,
    playlode.arenas.routes.router.blueprint,
    playlode.auth.routes.router.blueprint,
    playlode.daily_tasks.operator_routes.router.blueprint,
    playlode.daily_tasks.routes.router.blueprint,
    playlode.deletion.pages.blueprint,
    playlode.deletion.routes.router.blueprint,
    playlode.draws.operator_routes.router.blueprint,
    playlode.draws.routes.router.blueprint,
    playlode.drops.operator_routes.router.blueprint,
    playlode.drops.routes.router.blueprint,
    playlode.games.hosting.blueprint,
    playlode.games.operator_routes.router.blueprint,
    playlode.games.routes.router.blueprint,
    playlode.home.routes.router.blueprint,
    playlode.leaderboards.routes.router.blueprint,
    playlode.ledger.routes.router.blueprint,
    playlode.mining.routes.router.blueprint,
    playlode.notifications.routes.router.blueprint,
    playlode.operator_console.player_routes.router.blueprint,
    playlode.operator_console.routes.router.blueprint,
    playlode.profiles.routes.router.blueprint,
    playlode.referrals.routes.router.blueprint,
    playlode.redemptions.operator_routes.router.blueprint,
    playlode.redemptions.routes.router.blueprint,
    playlode.service_info.routes.router.blueprint,
    playlode.streaks.routes.router.blueprint,
    playlode.support.operator_routes.router.blueprint,
    playlode.support.routes.router.blueprint,
]
