{% extends "deletion/layout.html" %}
{% block title %}Your account is closed{% endblock %}
{% block content %}
<p>
  You're signed out everywhere. We'll erase your personal data on
  <strong>{{ erases_at.day }} {{ erases_at.strftime("%B %Y") }}</strong>, and there's nothing more
  you need to do. Thank you for playing.
</p>
{% endblock %}
