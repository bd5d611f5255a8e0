{% extends "accounts/password/base.html" %}

{% block title %}{{ texts.expired_title }}{% endblock %}

{% block content %}
  <main class="outcome">
    <span class="badge warning">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="12" cy="12" r="9" /><path d="M12 7v5l3.5 2" />
      </svg>
    </span>
    <h1>{{ texts.expired_title }}</h1>
    <p>{{ texts.expired_body }}</p>
  </main>
{% endblock %}
