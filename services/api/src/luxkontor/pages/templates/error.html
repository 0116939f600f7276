{% extends "pages/templates/base.html" %}
{% set kind = "unavailable" if status_code >= 500 else {404: "not_found", 413: "too_large", 429: "too_many_attempts"}.get(status_code, "rejected") %}
{% block title %}{{ t("pages." ~ kind ~ "_title") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("pages." ~ kind ~ "_text") }}</p>
{% endblock %}
