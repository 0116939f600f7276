{% extends "pages/templates/base.html" %}
{% import "accounts/templates/fields.html" as fields with context %}
{% block title %}{{ t("accounts.link_invalid") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("accounts.link_invalid_text") }}</p>
<a class="button" href="/auth/forgot-password?{{ page_query }}">{{ t("accounts.request_new_link") }}</a>
{{ fields.render_sign_in_link() }}
{% endblock %}
