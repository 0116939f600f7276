{% extends "mail/templates/base.html" %}
{% block content %}
<p style="margin: 0 0 24px">{{ t(key_prefix ~ "_text") }}</p>
<a href="{{ url }}" style="display: inline-block; padding: 13px 20px; border-radius: 12px; background: #ffb224; color: #171a20; font-weight: 600; text-align: center; text-decoration: none">{{ t(key_prefix ~ "_action") }}</a>
<p style="margin: 24px 0 0; color: #5b616b; font-size: 13px; line-height: 18px">{{ t(key_prefix ~ "_note") }} {{ t("accounts.mail_not_requested") }}</p>
{% endblock %}
