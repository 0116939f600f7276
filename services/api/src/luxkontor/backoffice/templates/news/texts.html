{% macro render_news_texts(news) %}
<div class="grid">
  {% for text_language in ["de", "en"] %}
  <div class="media-row news-text">
    <img src="/static/logo.svg" alt="" width="40" height="40">
    <div>
      <p class="caption">{{ t("backoffice.language_" ~ text_language) }}</p>
      <p lang="{{ text_language }}"><strong>{{ news["title_" ~ text_language] }}</strong></p>
      <p lang="{{ text_language }}" class="multiline">{{ news["body_" ~ text_language] }}</p>
    </div>
  </div>
  {% endfor %}
</div>
{% endmacro %}
