{% extends "mail/templates/base.html" %}
{% block content %}
<p style="margin: 0 0 16px">{{ t("backoffice.mail_greeting", name=display_name) }}</p>
<p style="margin: 0">{{ text }}</p>
{% endblock %}
