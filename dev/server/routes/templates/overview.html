{% extends "pages/templates/base.html" %}
{% set status_tones = {
  "pending_payment": "warning", "received": "", "confirmed": "accent",
  "shipped": "info", "delivered": "success", "cancelled": "danger",
} %}

{% macro render_table(headings) %}
<div class="card table-card" tabindex="0">
  <table>
    <thead><tr>{% for heading in headings %}<th class="caption">{{ heading }}</th>{% endfor %}</tr></thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{% block title %}Development{% endblock %}

{% block head %}
<style>{% include "overview.css" %}</style>
<script type="module">
  async function postAction({ url, status }) {
    const response = await fetch(url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ status }),
    });
    if (!response.ok) throw new Error((await response.json()).error.message);
    location.reload();
  }

  function showError(error) {
    const notice = document.querySelector("#error");
    notice.textContent = `The action failed: ${error.message}`;
    notice.hidden = false;
  }

  for (const button of document.querySelectorAll("button[data-url]")) {
    button.addEventListener("click", () => postAction(button.dataset).catch(showError));
  }
</script>
{% endblock %}

{% block body %}
<main class="page overview">
  <header class="row">
    <h1 class="brand"><img src="/static/logo.svg" alt="" width="40" height="40">Luxkontor development</h1>
    <nav class="row">
      {% for section in ["logins", "orders", "labels", "mail", "pushes"] %}
      <a href="#{{ section }}">{{ section | capitalize }}</a>
      {% endfor %}
    </nav>
  </header>
  <p id="error" class="notice danger" role="alert" hidden></p>

  <div class="columns">
    <section id="logins" class="stack">
      <h2>Test logins</h2>
      {% call render_table(["Account", "Company"]) %}
      {% for name, account in accounts.items() %}
      <tr>
        <td><span class="mono">{{ account.email }}</span><p class="caption">{{ name }} · {{ account.language }}</p></td>
        <td>
          {% if account.company %}
          {{ account.company.name }}
          <p class="caption">{{ account.company.price_list_id }} · {{ "invoice allowed" if account.company.invoice_allowed else "no invoice" }}</p>
          {% else %}
          <span class="muted">None</span>
          {% endif %}
        </td>
      </tr>
      {% endfor %}
      {% endcall %}
      <p class="notice">Password: <span class="mono">{{ password }}</span></p>
      <p class="notice"><a href="/backoffice">Back office</a>: <span class="mono">{{ staff_email }}</span>, same password<br>ERP key: <span class="mono">{{ erp_api_key }}</span></p>
    </section>

    <section class="stack">
      <h2>Pending users</h2>
      {% for user in pending_users %}
      <div class="card row">
        <div><span class="mono">{{ user.email }}</span><p class="caption">{{ user.display_name }} · {{ user.requested_company_name }}</p></div>
        <button class="button" data-url="/dev/users/{{ user.id }}/approve">approve</button>
      </div>
      {% else %}
      <p class="card muted">Nobody is waiting. Register in the app to add a pending user.</p>
      {% endfor %}
    </section>
  </div>

  <section id="orders" class="stack">
    <h2>Recent orders</h2>
    {% call render_table(["Order", "Reference", "Gross", "Status", "Next status"]) %}
    {% for order, company_name in orders %}
    <tr>
      <td class="amount"><span class="mono">{{ order.number }}</span><p class="caption">{{ format_datetime(order.created_at) }}</p></td>
      <td>{{ order.reference }}<p class="caption">{{ company_name }}</p></td>
      <td class="amount">{{ format_money(order.gross) }}</td>
      <td><span class="badge {{ status_tones[order.status] }}">{{ order.status }}</span></td>
      <td>
        <div class="actions">
          {% for status in transitions[order.status] %}
          <button class="button {{ 'secondary' if status == 'cancelled' else '' }}" data-url="/dev/orders/{{ order.id }}/status" data-status="{{ status }}">{{ status }}</button>
          {% endfor %}
          {% if order.status == "pending_payment" %}
          <button class="button secondary" data-url="/dev/orders/{{ order.id }}/expire">expire</button>
          {% endif %}
        </div>
      </td>
    </tr>
    {% else %}
    <tr><td colspan="5" class="muted">No orders yet. Place one in the app.</td></tr>
    {% endfor %}
    {% endcall %}
  </section>

  <section id="labels" class="stack">
    <h2>Sample labels</h2>
    <div class="columns labels">
      {% for label in labels %}
      <figure class="card stack">
        <img src="{{ label.image_url }}" alt="{{ label.symbology }} code">
        <figcaption>
          <span class="badge">{{ label.symbology }}</span> {{ label.description }}
          <p class="caption mono">{{ label.content }}</p>
        </figcaption>
      </figure>
      {% endfor %}
    </div>
  </section>

  <div class="columns">
    <section id="mail" class="stack">
      <h2>Captured mail</h2>
      {% for mail in mails | reverse %}
      <details class="card" {{ "open" if loop.first else "" }}>
        <summary><strong>{{ mail.subject }}</strong> <span class="caption">{{ mail.recipient }}</span></summary>
        <p class="mail-text">{{ mail.text | urlize }}</p>
      </details>
      {% else %}
      <p class="card muted">No mail yet. Ship or cancel an order, then reload.</p>
      {% endfor %}
    </section>

    <section id="pushes" class="stack">
      <h2>Captured pushes</h2>
      {% for push in pushes | reverse %}
      <div class="card">
        <strong>{{ push.title }}</strong>
        <p>{{ push.message }}</p>
        <p class="caption">{{ format_datetime(push.received_at) }} · {{ "iOS" if push.platform == 1 else "Android" }} · <span class="mono">{{ push.tokens[0] | truncate(24, true) }}</span></p>
      </div>
      {% else %}
      <p class="card muted">No pushes yet. Allow notifications in the app, then advance an order.</p>
      {% endfor %}
    </section>
  </div>
</main>
{% endblock %}
