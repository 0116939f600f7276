<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Luxkontor</title>
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="/static/pages.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <div class="page {% block page_class %}{% endblock %}">
      <header class="brand"><img src="/static/logo.svg" alt="" width="40" height="40">Luxkontor</header>
      <main class="stack">
        <h1>{{ self.title() }}</h1>
        {% block content %}{% endblock %}
      </main>
      <footer class="page-footer">
        {% for key, url in [("imprint", settings.imprint_url), ("privacy", settings.privacy_url), ("terms", settings.terms_url)] if url %}
        <a href="{{ url }}">{{ t("pages." ~ key) }}</a>
        {% endfor %}
        {% block language_link %}{% include "pages/templates/language_link.html" %}{% endblock %}
      </footer>
    </div>
    {% endblock %}
  </body>
</html>
