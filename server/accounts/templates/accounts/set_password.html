{% extends "accounts/page.html" %}
{% block title %}Choose your password{% endblock %}
{% block content %}
<h1>Choose your password</h1>
<p>Hello {{ staff.display_name }}. You will sign in as <strong>{{ staff.email }}</strong>.</p>
<form method="post">
  {# Lets a password manager store the password under the right account. #}
  <input hidden readonly autocomplete="username" value="{{ staff.email }}">

  <label for="password">New password</label>
  <input id="password" name="password" type="password" autocomplete="new-password" required autofocus
         aria-describedby="password-hint"{% if form.password.errors %} aria-invalid="true"{% endif %}>
  <div id="password-hint" class="hint">
    {% for error in form.password.errors %}
    <p class="error" role="alert">{{ error }}</p>
    {% empty %}
    <p>At least 8 characters, and not only digits.</p>
    {% endfor %}
  </div>

  <label for="confirmation">Type it again</label>
  <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required
         aria-describedby="confirmation-hint"{% if form.confirmation.errors %} aria-invalid="true"{% endif %}>
  <div id="confirmation-hint" class="hint">
    {% for error in form.confirmation.errors %}<p class="error" role="alert">{{ error }}</p>{% endfor %}
  </div>

  <button>Save password</button>
</form>
{% endblock %}
