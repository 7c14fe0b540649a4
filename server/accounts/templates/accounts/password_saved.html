{% extends "accounts/page.html" %}
{% block title %}Password saved{% endblock %}
{% block content %}
<div class="result">
  <svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="M21,7L9,19L3.5,13.5L4.91,12.09L9,16.17L19.59,5.59L21,7Z"/></svg>
  <h1>Password saved</h1>
  <p>Open the StokSetia app and sign in as <strong>{{ staff.email }}</strong>.</p>
  <p>You can close this page.</p>
</div>
{% endblock %}
