{% extends "pages/templates/base.html" %}
{% block title %}{{ t("catalog.not_found_title") }}{% endblock %}
{% block content %}
<p class="notice mono">{{ article_no }}</p>
<p class="muted">{{ t("catalog.not_found_text") }}</p>
<a class="button" href="luxkontor://catalog">{{ t("catalog.open_catalog") }}</a>
{% endblock %}
