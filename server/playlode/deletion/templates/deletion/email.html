{% extends "deletion/layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>You don't need the app. We'll e-mail you a code to make sure it's you.</p>
<dl>
  <dt>Right away</dt>
  <dd>
    You're signed out everywhere, your XP and tickets are lost, a pending reward request is
    cancelled, and your name leaves every list.
  </dd>
  <dt>After {{ erasure_delay_days }} days</dt>
  <dd>We erase your e-mail, name, devices, reward details, support tickets and inbox.</dd>
  <dt>What stays</dt>
  <dd>The record of XP, play and rewards, with no name or address attached.</dd>
</dl>
<form method="post" action="{{ url_for('.send_code') }}">
  <label for="email">Your account's e-mail</label>
  <input id="email" name="email" value="{{ request.form.email }}" inputmode="email"
    autocomplete="email" autocapitalize="none" spellcheck="false" maxlength="320" required>
  {% if "email" in invalid_fields %}
  <p role="alert">Enter an e-mail address like name@example.com.</p>
  {% endif %}
  <button>Send my code</button>
</form>
{% endblock %}
