{% extends "pages/templates/base.html" %}
{% block title %}{{ t("projects.link_unavailable_title") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("projects.link_unavailable_text") }}</p>
{% endblock %}
