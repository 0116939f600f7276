{% from "backoffice/templates/icons.html" import render_icon %}
{% from "pages/templates/forms.html" import render_csrf_field %}
{% set sections = [
  ("orders", "package"), ("refunds", "undo-2"), ("customers", "users"), ("companies", "building"),
  ("products", "lamp-ceiling"), ("imports", "upload"), ("news", "megaphone"), ("api-keys", "key-round"),
] %}
{% set current_section = request.url.path.replace("/uploads/", "/").split("/")[2] %}
<header class="sidebar">
  <a class="brand" href="/backoffice">
    <img src="/static/logo.svg" alt="" width="40" height="40">
    <span>Luxkontor <span class="caption">{{ t("backoffice.back_office") }}</span></span>
  </a>
  <button class="button secondary menu-button" popovertarget="menu">{{ render_icon("menu") }}{{ t("backoffice.menu") }}</button>
  <div id="menu" class="menu" popover>
    <nav aria-label="{{ t('backoffice.menu') }}">
      {% for section, icon_name in sections %}
      <a href="/backoffice/{{ section }}" {% if section == current_section %}aria-current="page"{% endif %}>
        {{ render_icon(icon_name) }}{{ t("backoffice." ~ section.replace("-", "_")) }}
        {% if request.state.task_counts.get(section) %}<span class="count">{{ format_number(request.state.task_counts[section]) }}</span>{% endif %}
      </a>
      {% endfor %}
    </nav>
    <div class="menu-footer">
      <a href="/backoffice/account" {% if current_section == "account" %}aria-current="page"{% endif %}>
        {{ render_icon("circle-user-round") }}<span class="truncate">{{ request.state.staff_member.email }}</span>
      </a>
      <div class="row">
        <form method="post" action="/backoffice/sign-out">
          {{ render_csrf_field(csrf_token) }}
          <button>{{ render_icon("log-out") }}{{ t("backoffice.sign_out") }}</button>
        </form>
        {# The address of a submitted form may have no GET route. #}
        {% if request.method == "GET" %}{% include "pages/templates/language_link.html" %}{% endif %}
      </div>
    </div>
  </div>
</header>
