{% extends "pages/templates/result.html" %}
{% set key_prefix = "accounts.verification" if is_registration else "accounts.reset" %}
{% block title %}{{ t(key_prefix ~ "_done_title") }}{% endblock %}
{% block content %}
<p class="notice success">{{ t(key_prefix ~ "_done_text") }}</p>
{% if app_url %}
<a class="button" href="{{ app_url }}">{{ t("accounts.open_app") }}</a>
{% endif %}
<p class="muted">{{ t("accounts.sign_in_on_other_device" if app_url else "accounts.sign_in_in_app") }}</p>
{% endblock %}
