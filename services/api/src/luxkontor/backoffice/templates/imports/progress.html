<section class="card stack">
  <h2 id="progress-title">{{ t("imports.progress_" ~ run.status) }}</h2>
  <progress aria-labelledby="progress-title"{% if run.processed_row_count %} value="{{ run.processed_row_count }}" max="{{ run.read_row_count }}"{% endif %}></progress>
  <p role="status">
    {% if run.processed_row_count %}
    {{ t("imports.progress_processed", count=format_number(run.processed_row_count), total=format_number(run.read_row_count)) }}
    {% elif run.media_file_count %}
    {{ t("imports.progress_media", count=format_number(run.media_file_count)) }}
    {% elif run.read_row_count %}
    {{ t("imports.progress_read", count=format_number(run.read_row_count)) }}
    {% else %}
    {{ t("imports.progress_queued") }}
    {% endif %}
  </p>
  <div class="row">
    <p class="caption">{{ t("imports.progress_hint") }}</p>
    {% if is_refreshing %}
    {# Each refresh resets the focus, so a keyboard user could not reach this link without autofocus. #}
    <a class="button secondary" href="?refresh=false" autofocus>{{ t("imports.pause_refresh") }}</a>
    {% else %}
    <a class="button secondary" href="{{ request.url.path }}">{{ t("imports.resume_refresh") }}</a>
    {% endif %}
  </div>
</section>
