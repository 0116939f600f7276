{# A page fills the blocks title and content, and optionally back_link, badges and actions. #}
{% extends "pages/templates/base.html" %}
{% block head %}
<link rel="stylesheet" href="/static/backoffice.css">
{% endblock %}
{% block body %}
<a class="skip-link button" href="#content">{{ t("backoffice.skip_to_content") }}</a>
<div class="shell">
  {% include "backoffice/templates/navigation.html" %}
  <main id="content" class="stack">
    {% block back_link %}{% endblock %}
    <div class="row page-heading">
      <div class="cluster"><h1>{{ self.title() }}</h1>{% block badges %}{% endblock %}</div>
      <div class="cluster">{% block actions %}{% endblock %}</div>
    </div>
    {% if flash_key | default(none) %}
    {% set tone, role = ("danger", "alert") if flash_key.endswith("_error") else ("success", "status") %}
    <p class="notice {{ tone }}" role="{{ role }}">{{ t("backoffice." ~ flash_key) }}</p>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
