<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Playlode</title>
    <link rel="icon" href="{{ url_for('.static', filename='logo-mark.svg') }}">
    <link rel="stylesheet" href="{{ url_for('.static', filename='page.css') }}">
  </head>
  <body>
    <header>
      <img src="{{ url_for('.static', filename='logo-mark.svg') }}" alt="" width="40" height="40">
      Playlode
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>Need help? Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a></footer>
  </body>
</html>
