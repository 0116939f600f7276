{% extends "mail/templates/base.html" %}

{% set caption = "color: #5b616b; font-size: 13px; line-height: 18px" %}
{% set mono = "font-family: 'IBM Plex Mono', Menlo, Consolas, monospace" %}
{% set amount = "padding-left: 16px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums" %}
{% set line_cell = "padding: 12px 0; border-top: 1px solid #dfdcd5; vertical-align: top" %}
{% set heading = "margin: 24px 0 8px; font-size: 18px; line-height: 24px; font-weight: 600" %}

{% macro render_field(label_key, value, value_style="") %}
  {% if value %}
    <p style="margin: 0 0 12px">
      <span style="{{ caption }}">{{ t(label_key) }}</span><br>
      <span style="{{ value_style }}">{{ value | escape | replace("\n", "<br>" | safe) }}</span>
    </p>
  {% endif %}
{% endmacro %}

{% macro render_total(label, value, cell_style="padding-top: 4px; color: #5b616b; font-weight: 400") %}
  <tr>
    <th scope="row" style="padding: 0; text-align: left; {{ cell_style }}">{{ label }}</th>
    <td style="padding: 0; {{ amount }}; {{ cell_style }}">{{ format_money(value) }}</td>
  </tr>
{% endmacro %}

{% block content %}
  <p style="margin: 0 0 12px">{{ t("orders.mail_greeting", name=display_name) }}</p>
  <p style="margin: 0">{{ t(introduction_key) }}</p>

  {% if tracking and (tracking.carrier or tracking.tracking_number or tracking.tracking_url) %}
    <div style="margin-top: 24px; padding: 16px 16px 4px; border-radius: 12px; background: #f6f5f2">
      {{ render_field("orders.mail_carrier", tracking.carrier) }}
      {{ render_field("orders.mail_tracking_number", tracking.tracking_number, mono) }}
      {% if tracking.tracking_url %}
        <a href="{{ tracking.tracking_url }}" style="display: inline-block; margin-bottom: 12px; padding: 13px 20px; border-radius: 12px; background: #ffb224; color: #171a20; font-weight: 600; text-decoration: none">{{ t("orders.mail_track_shipment") }}</a>
      {% endif %}
    </div>
  {% endif %}

  <h2 style="{{ heading }}">{{ t("orders.mail_lines") }}</h2>
  <table style="width: 100%; border-bottom: 1px solid #dfdcd5; border-collapse: collapse">
    {% for line in order.lines %}
      <tr>
        <td style="{{ line_cell }}">
          <strong style="font-weight: 600; hyphens: auto">{{ line.name }}</strong>
          <div style="{{ caption }}; {{ mono }}">{{ line.article_no }}</div>
          {% if status == "received" %}
            <div style="{{ caption }}">{{ format_number(line.quantity) }} × {{ format_money(line.unit_net) }}</div>
            {% if line.backorder_quantity %}
              <div style="{{ caption }}; color: #a34a00">{% include "orders/templates/backorder_note.txt" %}</div>
            {% endif %}
          {% endif %}
        </td>
        <td style="{{ line_cell }}; {{ amount }}">
          {% if status == "received" %}
            {{ format_money(line.unit_net * line.quantity) }}
          {% else %}
            {{ t("orders.mail_quantity", quantity=format_number(line.quantity)) }}
          {% endif %}
        </td>
      </tr>
    {% endfor %}
  </table>
  {% if status == "received" %}
    <table style="width: 100%; margin-top: 8px; border-collapse: collapse">
      {{ render_total(t("orders.mail_net"), order.net) }}
      {{ render_total(t("orders.mail_vat", percent=format_number(order.vat_rate * 100)), order.vat) }}
      {{ render_total(t("orders.mail_gross"), order.gross, "padding-top: 8px; font-size: 18px; font-weight: 600") }}
    </table>
  {% endif %}

  <h2 style="{{ heading }}">{{ t("orders.mail_details") }}</h2>
  {{ render_field("orders.mail_number", order.number, mono) }}
  {{ render_field("orders.mail_date", format_datetime(order.created_at)) }}
  {{ render_field("orders.mail_reference", order.reference) }}
  {% if status != "cancelled" %}
    {{ render_field("orders.mail_payment", t("orders.mail_payment_" ~ order.payment)) }}
    {{ render_field("orders.mail_address", address) }}
    {{ render_field("orders.mail_note", order.note) }}
  {% endif %}
{% endblock %}

{% block heading %}{{ t("orders." ~ status ~ "_title") }}{% endblock %}

{% block footer %}
  <p style="margin: 16px 0 0; text-align: center">
    {% for name, url in legal_urls.items() %}
      <a href="{{ url }}" style="margin: 0 8px; {{ caption }}">{{ t("pages." ~ name) }}</a>
    {% endfor %}
  </p>
{% endblock %}
