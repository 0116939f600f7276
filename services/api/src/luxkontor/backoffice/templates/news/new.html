{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_back_link %}
{% from "backoffice/templates/forms.html" import render_form, render_hidden_fields, render_input, render_textarea with context %}
{% block title %}{{ t("backoffice.write_news") }}{% endblock %}
{% block back_link %}{{ render_back_link("/backoffice/news", t("backoffice.news")) }}{% endblock %}
{% block content %}
<p class="muted intro">{{ t("backoffice.news_intro") }}</p>
{% call render_form(class="stack") %}
{{ render_hidden_fields({"draftId": form.values.get("draftId")}) }}
<div class="grid">
  {% for text_language in ["de", "en"] %}
  {% set language_name = t("backoffice.language_" ~ text_language) %}
  <div class="card stack">
    {{ render_input("title" ~ text_language | title, t("backoffice.news_title", language=language_name), hint=t("backoffice.max_length", count=max_title_length), maxlength=max_title_length, lang=text_language, autocomplete="off") }}
    {{ render_textarea("body" ~ text_language | title, t("backoffice.news_body", language=language_name), t("backoffice.max_length", count=max_body_length), maxlength=max_body_length, lang=text_language) }}
  </div>
  {% endfor %}
</div>
<div class="cluster"><button class="button" name="step" value="preview">{{ t("backoffice.show_preview") }}</button></div>
{% endcall %}
{% endblock %}
