{% load static %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Tendero</title>
    <link rel="stylesheet" href="{% static 'accounts/password.css' %}">
    <script defer src="{% static 'accounts/password.js' %}"></script>
  </head>
  <body>
    <header><span class="mark">{% include "accounts/mark.svg" %}</span>Tendero</header>
    {% block content %}{% endblock %}
    <footer>{{ texts.tagline }}</footer>
  </body>
</html>
