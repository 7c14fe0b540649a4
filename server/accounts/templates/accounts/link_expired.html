{% extends "accounts/page.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<div class="result">
  <svg class="warning" viewBox="0 0 24 24" aria-hidden="true"><path d="M12,20A8,8 0 0,0 20,12A8,8 0 0,0 12,4A8,8 0 0,0 4,12A8,8 0 0,0 12,20M12,2A10,10 0 0,1 22,12A10,10 0 0,1 12,22C6.47,22 2,17.5 2,12A10,10 0 0,1 12,2M12.5,7V12.25L17,14.92L16.25,16.15L11,13V7H12.5Z"/></svg>
  <h1>This link no longer works</h1>
  <p>It has expired or was already used. If you have set your password, sign in to the app.</p>
  <p>For a new link, tap <strong>Forgot password</strong> in the app, or ask an admin.</p>
</div>
{% endblock %}
