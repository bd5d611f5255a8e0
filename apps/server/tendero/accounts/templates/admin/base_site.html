{% extends "admin/base_site.html" %}
{% load static %}

{# The theme loads last, so that it overrides the admin's own style sheets. #}
{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'accounts/admin.css' %}">
{% endblock %}

{% block branding %}{% include "accounts/mark.svg" %}{{ block.super }}{% endblock %}
