{% extends "pages/templates/result.html" %}
{% block title %}{{ t("privacy.account_deleted") }}{% endblock %}
{% block content %}
<p class="notice success">{{ t("privacy.account_deleted_text") }}</p>
<p class="muted">{{ t("privacy.device_data") }}</p>
{% endblock %}
