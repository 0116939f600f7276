{% extends "pages/templates/base.html" %}
{% block title %}{{ project.name }}{% endblock %}
{% block head %}
<meta name="robots" content="noindex, nofollow">
<link rel="stylesheet" href="/static/projects.css">
{% endblock %}
{% block page_class %}wide{% endblock %}
{% block content %}
{% set load_watts = rooms | sum(attribute="load_watts") %}
<dl class="card project-facts">
  {% for key, value in [
    ("company", project.company_name),
    ("client", project.client_name),
    ("site", project.site),
    ("item_count", format_number(project.items | length)),
    ("load", load_watts and format_number(load_watts) ~ "\u00a0W"),
    ("updated", format_datetime(project.updated_at)),
  ] if value %}
  <div><dt class="caption">{{ t("projects." ~ key) }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
<div class="project-app-link">
  <a class="button" href="luxkontor://s/{{ token }}">{{ t("projects.open_app") }}</a>
  <p class="caption">{{ t("projects.read_only") }}</p>
</div>
{% for group in rooms %}
<section class="project-room">
  <div class="row">
    <h2>{{ group.room or t("projects.no_room" if rooms | length > 1 else "projects.item_count") }}</h2>
    {% if group.load_watts %}<span class="caption amount">{{ format_number(group.load_watts) }} W</span>{% endif %}
  </div>
  <ul class="card">
    {% for item in group.items %}
    <li>
      {% if item.thumbnail_url %}
      <img class="project-thumbnail" src="{{ item.thumbnail_url }}" alt="" loading="lazy">
      {% else %}
      <span class="project-thumbnail"></span>
      {% endif %}
      <div>
        <strong>{{ item.name_de if language == "de" else item.name_en }}</strong>
        <p class="caption mono">{{ item.article_no }}</p>
        {% set separator = joiner(" · ") %}
        <p class="caption">
          {%- if item.wattage %}{{ separator() }}{{ format_number(item.wattage) }}&nbsp;W{% endif %}
          {% for key, unit in [("colorTemperature", "\u00a0K"), ("beamAngle", "°")] if item.attributes.get(key) is number %}
          {{- separator() }}{{ item.attributes[key] }}{{ unit -}}
          {% endfor -%}
        </p>
        {% if not item.active %}<span class="badge danger">{{ t("projects.discontinued") }}</span>{% endif %}
      </div>
      <strong class="amount">{{ t("projects.quantity", quantity=format_number(item.quantity)) }}</strong>
    </li>
    {% endfor %}
  </ul>
</section>
{% else %}
<p class="notice">{{ t("projects.empty") }}</p>
{% endfor %}
{% endblock %}
