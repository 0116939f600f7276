{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/components.html" import render_empty_state %}
{% from "backoffice/templates/icons.html" import render_icon %}
{% from "backoffice/templates/lists.html" import render_pagination with context %}
{% from "backoffice/templates/news/texts.html" import render_news_texts %}
{% block title %}{{ t("backoffice.news") }}{% endblock %}
{% block actions %}<a class="button" href="/backoffice/news/new">{{ render_icon("plus") }}{{ t("backoffice.write_news") }}</a>{% endblock %}
{% block content %}
{% for (news_item,) in page.rows %}
<article class="card stack">
  <p class="caption">{{ format_datetime(news_item.created_at) }} · {{ t("backoffice.recipient_count", count=format_number(news_item.recipient_count)) }}</p>
  {{ render_news_texts(news_item) }}
</article>
{% else %}
{{ render_empty_state("megaphone", t("backoffice.no_news")) }}
{% endfor %}
{{ render_pagination() }}
{% endblock %}
