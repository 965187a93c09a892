import { getFailure, hasFailureCode, type FailureCode, type RequestError } from './failures';

const FAILURE_MESSAGES: Record<FailureCode, string> = {
  network_failure: "We couldn't reach Playlode. Check your connection.",
  validation_failed: "That doesn't look right. Please check what you entered.",
  not_found: "We couldn't find that.",
  bad_request: "We couldn't understand that request. Please update the app.",
  payload_too_large: "That's too long to send.",
  rate_limited: "That's a lot of tries. Please wait a minute.",
  idempotency_key_reused: 'Your earlier request went through, so we did not send this one.',
  internal_error: 'Something went wrong on our side.',
  service_unavailable: 'Playlode is unavailable for a moment.',

  token_invalid: 'You were signed out. Please sign in again.',
  credentials_invalid: "That e-mail and password don't match.",
  too_many_attempts: 'Too many wrong tries for this e-mail. Please come back later.',
  code_incorrect: "That code isn't right. Check your newest e-mail from us.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_resend_too_soon: 'We just sent a code. You can ask for another in a minute.',
  verification_expired: 'Your e-mail check has expired. Please ask for a new code.',
  display_name_taken: 'That name is taken.',
  referral_code_unknown: "We don't know that code. Check it with your friend.",
  referral_code_own: 'That code belongs to an account that has used this phone.',
  device_limit_reached: "This phone already holds as many accounts as it's allowed.",
  account_suspended: 'Your account is suspended.',
  account_pending_deletion: 'This account is pending deletion.',
  operator_required: 'Only operators can do that.',
  operator_not_eligible: "Operator accounts can't do that.",
  player_status_changed: "This account's status has just changed.",
  last_operator: 'Playlode needs at least one operator. Add another first.',

  already_claimed: "You've already claimed this.",
  claim_expired: 'The time to claim this has passed.',
  mining_in_progress: "You're already mining.",
  mining_not_finished: "Your mining run isn't finished yet.",
  game_inactive: 'This game is no longer available.',
  game_session_expired: 'This game was played too long ago to be counted.',
  task_incomplete: "This task isn't complete yet.",

  drop_exhausted: 'All gone',
  drop_not_live: "This drop isn't live right now.",
  draw_closed: 'This draw has closed.',
  entry_limit_exceeded: "That's more entries than this draw allows.",
  arena_closed: "This arena isn't open.",
  already_in_team: "You're already on a team in this arena.",
  team_full: 'That team just filled up.',
  team_name_taken: 'A team in this arena already has that name.',

  insufficient_xp: "There isn't enough XP for that.",
  insufficient_tickets: "There aren't enough tickets for that.",
  item_unavailable: 'This reward is no longer available. Nothing was charged.',
  price_changed: 'The price of this reward has changed. Nothing was charged.',
  redemption_already_pending: 'You already have a request waiting for review.',
  redemption_state_changed: 'This request has already been handled.',
  redemption_assigned_elsewhere: 'Another operator is handling this request.',
  player_not_active: "This player's account isn't active.",

  ticket_closed: 'This ticket is closed.',
  ticket_limit_reached: 'You have several tickets open. Add to one of those, or close one first.',

  content_ended: "This has ended, so it can't be changed.",
  content_in_use: "Players already count on this, so that change isn't allowed.",
  quantity_below_claims: 'More players than that have already grabbed this drop.',
  draw_has_entries: 'Players have entered, so the prize, cost and closing time are fixed.',
  team_size_below_members: 'A team already has more members than that.',
};

export function getFailureMessage(error: RequestError): string {
  // A server that is newer than this app can send a code that is not listed.
  return FAILURE_MESSAGES[getFailure(error).code] ?? FAILURE_MESSAGES.bad_request;
}

/** Returns the name field's message if `error` refuses a display name or a team name. */
export function getNameRefusal(error: RequestError | undefined): string | undefined {
  if (error && hasFailureCode(error, 'display_name_taken', 'team_name_taken')) {
    return getFailureMessage(error);
  }
  return hasFailureCode(error, 'validation_failed')
    ? "That name isn't allowed. Avoid hidden characters and names that look like our staff."
    : undefined;
}
