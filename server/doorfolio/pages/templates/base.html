<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }} · Doorfolio</title>
    <link rel="icon" href="data:," />
    <style>{{ stylesheet | safe }}</style>
  </head>
  <body>
    <header>
      <span class="pill">{% block category %}Doorfolio{% endblock %}</span>
      <h1>{{ title }}</h1>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      Questions? Write to <a href="mailto:{{ operations_email }}">{{ operations_email }}</a> or call
      <a href="tel:{{ operations_phone | replace(' ', '') }}">{{ operations_phone }}</a>.
    </footer>
  </body>
</html>
