{% extends "accounts/password/base.html" %}

{% block title %}{{ texts.done_title }}{% endblock %}

{% block content %}
  <main class="outcome">
    <span class="badge success">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M5 12.5l4.5 4.5L19 7.5" />
      </svg>
    </span>
    <h1>{{ texts.done_title }}</h1>
    <p>{{ texts.done_body }}</p>
  </main>
{% endblock %}
