{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/forms.html" import render_form, render_hidden_fields with context %}
{% from "backoffice/templates/news/texts.html" import render_news_texts %}
{% block title %}{{ t("backoffice.news_preview") }}{% endblock %}
{% block content %}
<p class="muted intro">{{ t("backoffice.news_preview_intro") }}</p>
<div class="card stack">
  <p class="caption">{{ t("backoffice.recipient_count", count=format_number(recipient_count)) }}</p>
  {{ render_news_texts(draft) }}
</div>
{% call render_form(class="cluster") %}
{{ render_hidden_fields(draft.model_dump()) }}
<button class="button" name="step" value="send">{{ t("backoffice.send_now") }}</button>
<button class="button secondary" name="step" value="edit">{{ t("backoffice.edit") }}</button>
{% endcall %}
{% endblock %}
