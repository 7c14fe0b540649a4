{% extends "accounts/page.html" %}
{% block title %}Try again in a minute{% endblock %}
{% block content %}
<div class="result">
  <svg class="warning" viewBox="0 0 24 24" aria-hidden="true"><path d="M13,14H11V10H13M13,18H11V16H13M1,21H23L12,2L1,21Z"/></svg>
  <h1>Try again in a minute</h1>
  <p>StokSetia is not available right now. Open your link again in a minute.</p>
</div>
{% endblock %}
