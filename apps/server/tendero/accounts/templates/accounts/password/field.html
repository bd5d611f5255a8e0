<div class="field{% if error %} invalid{% endif %}">
  <label for="{{ field.name }}">{{ label }}</label>
  <input id="{{ field.name }}" name="{{ field.name }}" type="password" value="{{ field.value|default:'' }}" required
    autocomplete="new-password" autocapitalize="none" spellcheck="false"
    aria-describedby="{{ field.name }}_message" aria-invalid="{{ error|yesno:'true,false' }}">
  <button type="button" aria-controls="{{ field.name }}" aria-label="{{ texts.show_password }}" aria-pressed="false">
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d="M2 12c2-4.5 5.5-6.5 10-6.5s8 2 10 6.5c-2 4.5-5.5 6.5-10 6.5s-8-2-10-6.5z" />
      <circle cx="12" cy="12" r="3" />
      <path class="slash" d="M4 4l16 16" />
    </svg>
  </button>
  {% if error %}
    <p id="{{ field.name }}_message" role="alert">{{ error }}</p>
  {% else %}
    <p id="{{ field.name }}_message">{{ hint }}</p>
  {% endif %}
</div>
