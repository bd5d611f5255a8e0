{% extends "accounts/password/base.html" %}

{% block title %}{{ texts.new_password }}{% endblock %}

{% block content %}
  <main>
    <h1>
      {% if form.user.has_usable_password %}
        {{ texts.new_password_title }}
      {% else %}
        {{ texts.first_password_title }}
      {% endif %}
    </h1>
    <p>{{ form.user.email }}</p>
    <form method="post" novalidate>
      {% csrf_token %}
      {# Password managers save the new password under this name. #}
      <input hidden autocomplete="username" value="{{ form.user.email }}">
      {% with field=form.new_password1 label=texts.new_password error=errors.new_password1 hint=texts.password_hint %}
        {% include "accounts/password/field.html" %}
      {% endwith %}
      {% with field=form.new_password2 label=texts.repeated_password error=errors.new_password2 %}
        {% include "accounts/password/field.html" %}
      {% endwith %}
      <button type="submit">{{ texts.save_password }}</button>
    </form>
  </main>
{% endblock %}
