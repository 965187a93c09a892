{% extends "deletion/layout.html" %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
<p>
  If <strong>{{ request.form.email }}</strong> has a Playlode account, we've sent it a code and the
  balance you would lose. The code works for {{ code_lifetime_minutes }} minutes.
</p>
<form method="post" action="{{ url_for('.confirm_deletion') }}">
  <input type="hidden" name="email" value="{{ request.form.email }}">
  <label for="code">Six-digit code</label>
  <input id="code" name="code" value="{{ request.form.code }}" inputmode="numeric"
    autocomplete="one-time-code" maxlength="32" required>
  {% if error_code == "code_incorrect" or "code" in invalid_fields %}
  <p role="alert">That code isn't right. Check your newest e-mail from us.</p>
  {% elif error_code == "code_expired" %}
  <p role="alert">That code has expired. Ask for a new one.</p>
  {% elif error_code == "code_resend_too_soon" %}
  <p role="alert">A code was just requested. Use that one, or ask again in a minute.</p>
  {% elif error_code == "too_many_attempts" %}
  <p role="alert">Too many wrong tries for this e-mail. Please come back tomorrow.</p>
  {% endif %}
  <label for="confirmation">Type DELETE to confirm</label>
  <input id="confirmation" name="confirmation" value="{{ request.form.confirmation }}"
    autocomplete="off" autocapitalize="characters" spellcheck="false" maxlength="6" required>
  {% if "confirmation" in invalid_fields %}
  <p role="alert">Type DELETE in capital letters.</p>
  {% elif error_code == "last_operator" %}
  <p role="alert">Playlode needs at least one operator. Add another first.</p>
  {% endif %}
  <button class="danger">Delete for good</button>
</form>
<form method="post" action="{{ url_for('.send_code') }}">
  <input type="hidden" name="email" value="{{ request.form.email }}">
  <button class="link">Send a new code</button>
</form>
{% endblock %}
