{% from "backoffice/templates/forms.html" import render_input with context %}
{{ render_input("name", t("backoffice.company_name"), maxlength=120, autocomplete="off") }}
<div class="grid">
  {{ render_input("customerNumber", t("backoffice.customer_number"), maxlength=64, autocomplete="off") }}
  {{ render_input("vatPercent", t("backoffice.vat_percent"), inputmode="decimal", autocomplete="off") }}
</div>
{{ render_input("priceListId", t("backoffice.price_list"), required=false, hint=t("backoffice.price_list_hint"), list="price-lists", maxlength=64, autocomplete="off") }}
<datalist id="price-lists">{% for price_list_id in price_list_ids %}<option value="{{ price_list_id }}"></option>{% endfor %}</datalist>
<label class="checkbox">
  <input type="checkbox" name="invoiceAllowed" {{ "checked" if form.values.get("invoiceAllowed") }}>{{ t("backoffice.allow_invoice") }}
</label>
