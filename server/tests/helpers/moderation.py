def suspend_player(operator, player, reason="Automated play"):
    return operator.post(f"/operator/players/{player.id}/suspend", {"reason": reason})


def restore_player(operator, player, reason="The appeal was upheld."):
    return operator.post(f"/operator/players/{player.id}/restore", {"reason": reason})


def rename_player(operator, player, display_name):
    return operator.post(f"/operator/players/{player.id}/rename", {"displayName": display_name})


def adjust_balance(operator, player, amount, *, idempotency_key=None, **fields):
    body = {"currency": "xp", "amount": amount, "reason": "A game was not counted."} | fields
    path = f"/operator/players/{player.id}/adjustments"
    return operator.post(path, body, idempotency_key=idempotency_key)


def list_player_records(operator, player, list_name):
    return operator.get(f"/operator/players/{player.id}/{list_name}").json["items"]
