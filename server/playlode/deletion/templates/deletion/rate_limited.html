{% extends "deletion/layout.html" %}
{% block title %}That's a lot of tries{% endblock %}
{% block content %}
<p>Please wait a minute, then <a href="{{ url_for('.show_email_form') }}">start again</a>.</p>
{% endblock %}
