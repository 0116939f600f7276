{% extends "backoffice/templates/layout.html" %}
{% from "backoffice/templates/forms.html" import render_form, render_input with context %}
{% block title %}{{ t("backoffice.your_account") }}{% endblock %}
{% block content %}
{% call render_form(class="card stack narrow") %}
<div><h2>{{ t("backoffice.change_password") }}</h2><p class="caption">{{ request.state.staff_member.email }}</p></div>
{{ render_input("currentPassword", t("backoffice.current_password"), type="password", autocomplete="current-password") }}
{{ render_input("password", t("backoffice.new_password"), type="password", autocomplete="new-password", minlength=min_length, hint=t("backoffice.min_length", count=min_length)) }}
<div class="cluster"><button class="button">{{ t("backoffice.change_password") }}</button></div>
{% endcall %}
{% endblock %}
