{% extends "base.html" %}
{% set title = "Delete your account" %}

{% block content %}
<p>Deletion takes effect at once and can't be undone.</p>
{% include "deletion_effects.html" %}
<form method="post" action="#confirmation" id="confirmation">
  {% if error_code == "rate_limited" %}
  <p class="error" role="alert">Too many attempts. Please try again in 15 minutes.</p>
  {% elif error_code %}
  <p class="error" role="alert">That email and password don't match an account.</p>
  {% endif %}
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required />
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required />
  <button type="submit">Delete my account</button>
</form>
<p>
  Forgot your password? Reset it in the app, or ask us to delete the account by
  <a href="mailto:{{ operations_email }}?subject=Delete%20my%20account">writing from its email address</a>.
</p>
{% endblock %}
