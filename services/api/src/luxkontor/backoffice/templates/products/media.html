{% from "backoffice/templates/forms.html" import render_confirmation, render_form with context %}
{% from "backoffice/templates/icons.html" import render_icon %}

{# Additional keyword arguments become attributes of the file input. #}
{% macro render_upload_form(kind) %}
{% set input_attributes = kwargs %}
{% call render_form(action="/backoffice/uploads/products/" ~ product.id ~ "/" ~ kind, enctype="multipart/form-data", class="stack") %}
<div class="field">
  <label for="{{ kind }}">{{ t("backoffice." ~ kind ~ "_file") }}</label>
  <input id="{{ kind }}" type="file" name="file" required aria-describedby="{{ kind }}-hint"{{ input_attributes | xmlattr }}>
  <p id="{{ kind }}-hint" class="caption">{{ t("backoffice." ~ kind ~ "_hint") }}</p>
</div>
<div class="cluster"><button class="button secondary">{{ render_icon("upload") }}{{ t("backoffice.upload_" ~ kind) }}</button></div>
{% endcall %}
{% endmacro %}

<div class="columns">
  <section class="card stack">
    <h2>{{ t("backoffice.images") }}</h2>
    {% if product.image_urls %}
    <ul class="gallery">
      {% for image_url in product.image_urls %}
      <li>
        <a href="{{ image_url }}"><img src="{{ image_url }}" alt="{{ t('backoffice.image_number', number=loop.index) }}"></a>
        <div class="row">
          {% if loop.first %}
          <span class="badge accent">{{ t("backoffice.main_image") }}</span>
          {% else %}
          {% call render_form(action=request.url.path ~ "/images/main") %}
          <button class="button secondary icon-only" name="imageUrl" value="{{ image_url }}" aria-label="{{ t('backoffice.set_main_image') }}" title="{{ t('backoffice.set_main_image') }}">{{ render_icon("star") }}</button>
          {% endcall %}
          {% endif %}
          {{ render_confirmation("remove-image-" ~ loop.index, t("backoffice.remove_image"), t("backoffice.remove_image_title", number=loop.index), t("backoffice.remove_media_text"), request.url.path ~ "/images/remove", {"imageUrl": image_url}, icon_name="trash") }}
        </div>
      </li>
      {% endfor %}
    </ul>
    {% else %}
    <p class="muted">{{ t("backoffice.no_images") }}</p>
    {% endif %}
    {{ render_upload_form("images", accept="image/jpeg,image/png,image/webp,image/tiff,image/gif", multiple="") }}
  </section>
  <section class="card stack">
    <h2>{{ t("backoffice.datasheet") }}</h2>
    {% if product.datasheet_url %}
    <div class="row">
      <a class="button secondary" href="{{ product.datasheet_url }}">{{ render_icon("file-text") }}{{ t("backoffice.open_datasheet") }}</a>
      {{ render_confirmation("remove-datasheet", t("backoffice.remove_datasheet"), t("backoffice.remove_datasheet_title"), t("backoffice.remove_media_text"), request.url.path ~ "/datasheet/remove", icon_name="trash") }}
    </div>
    {% else %}
    <p class="muted">{{ t("backoffice.no_datasheet") }}</p>
    {% endif %}
    {{ render_upload_form("datasheet", accept="application/pdf") }}
  </section>
</div>
