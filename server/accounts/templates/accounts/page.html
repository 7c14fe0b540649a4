<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · StokSetia</title>
  <style>{% include "accounts/page.css" %}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 1024 1024" aria-hidden="true">
      <path fill="none" stroke="currentColor" stroke-width="50" stroke-linejoin="round"
            d="M504 266l238 134v272L504 806 266 672V400zM266 400l238 134 238-134M504 534v272M385 467l238-134"/>
      <path class="star" d="M780 140l29 66 71 7-54 47 16 70-62-37-62 37 16-70-54-47 71-7z"/>
    </svg>
    StokSetia
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
