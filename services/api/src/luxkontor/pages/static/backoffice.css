/* Extends pages.css. The sidebar becomes a menu below 60rem, and list tables become stacked rows below 46rem. */

.shell { display: grid; grid-template-columns: 15.5rem minmax(0, 1fr); min-height: 100dvh; }
.shell > main { width: 100%; max-width: 78rem; margin: 0 auto; padding: 24px 32px 48px; }
.skip-link { position: absolute; top: 8px; left: 8px; z-index: 3; }
.skip-link:not(:focus), .visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.truncate { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

.sidebar { position: sticky; top: 0; z-index: 2; display: flex; flex-direction: column; gap: 24px; height: 100dvh; padding: 24px 12px 12px; overflow-y: auto; border-right: 1px solid var(--border); background: var(--surface); }
.sidebar .brand { min-height: 48px; padding: 0 8px; color: inherit; line-height: 1.2; text-decoration: none; }
.sidebar .brand .caption { display: block; font-weight: 400; }
.menu { padding: 0; border: 0; background: var(--surface); color: inherit; }
.menu :is(a, button) { display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 0 12px; border: 0; border-radius: 12px; background: none; color: var(--text-muted); font: inherit; text-decoration: none; cursor: pointer; }
.menu :is(a, button):hover { background: var(--background); color: var(--text); }
.menu a[aria-current] { background: var(--surface-muted); color: var(--text); font-weight: 600; }
.count { min-width: 24px; margin-left: auto; padding: 2px 8px; border-radius: 12px; background: var(--accent); color: var(--on-accent); font-size: 0.8125rem; font-weight: 600; text-align: center; }
.menu-footer { margin-top: 8px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 0.875rem; }
.menu-footer .row { gap: 0; }

.page-heading { min-height: 48px; }
.cluster { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; min-width: 0; }
.cluster:empty { display: none; }
.cluster > * { min-width: 0; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 21rem; align-items: start; gap: 16px; }
.columns.aside-first { grid-template-columns: 21rem minmax(0, 1fr); }
.grid { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr)); gap: 16px; }
.narrow { width: 100%; max-width: 36rem; }
.intro { max-width: 48rem; }
.nowrap { white-space: nowrap; }
.multiline { white-space: pre-line; }
.media-row { display: flex; align-items: center; gap: 12px; }
.media-row > div { min-width: 0; }
.back-link { display: flex; align-items: center; align-self: start; gap: 4px; min-height: 48px; margin: -12px 0 -20px -6px; color: var(--text-muted); font-size: 0.875rem; text-decoration: none; }

.button { gap: 8px; }
.button.icon-only { width: 48px; padding: 0; }
.button.unavailable { opacity: 0.4; pointer-events: none; }
.button:hover { filter: brightness(0.96); }
.button:disabled { background: var(--surface-muted); color: var(--text-muted); cursor: not-allowed; }
.field input[type="file"] { padding: 6px; border-style: dashed; color: var(--text-muted); cursor: pointer; }
.field ::file-selector-button { min-height: 36px; margin-right: 12px; padding: 0 12px; border: 0; border-radius: 8px; background: var(--surface-muted); color: var(--text); font: inherit; font-weight: 600; cursor: pointer; }
progress { width: 100%; accent-color: var(--accent); }
.field textarea { resize: vertical; }
.field ::placeholder { color: var(--text-muted); }
.choices { display: flex; flex-direction: column; gap: 8px; min-width: 0; padding: 0; border: 0; }
.choices .row { flex: 1; gap: 4px 12px; overflow-wrap: anywhere; }
.choices label { padding: 8px 12px; border: 1px solid var(--border); border-radius: 12px; cursor: pointer; }
.choices label:has(:checked) { border-color: var(--accent); background: var(--accent-surface); }
.disclosure { border-top: 1px solid var(--border); }
.disclosure:not([open]) { margin-bottom: -16px; }
.disclosure summary { padding: 14px 0; color: var(--text-muted); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
.dialog { width: min(28rem, 100vw - 32px); margin: auto; padding: 24px; color: var(--text); text-align: left; }
.dialog .button { flex: auto; }
.dialog::backdrop, .menu::backdrop { background: rgb(15 17 21 / 55%); }
/* A popover is not modal, so a click on its backdrop would also reach the button underneath. */
body:has(:popover-open) { pointer-events: none; }
:popover-open { pointer-events: auto; }

.filters { display: flex; flex-wrap: wrap; align-items: end; gap: 8px; }
.filters .field { flex: 1 1 9rem; min-width: 0; }
.filters .field input { height: 3rem; text-overflow: ellipsis; }
.filters .search-field { position: relative; flex: 99 1 10rem; justify-content: center; }
.filters .search-field .icon { position: absolute; left: 12px; color: var(--text-muted); pointer-events: none; }
.filters .search-field input { padding-left: 40px; }
.filters .button { flex: 1 0 auto; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips a { display: flex; align-items: center; min-height: 48px; padding: 0 18px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); color: var(--text); font-size: 0.875rem; text-decoration: none; }
.chips a:hover { background: var(--surface-muted); }
.chips a[aria-current] { border-color: var(--text); background: var(--text); color: var(--background); }

.empty-state { display: flex; flex-direction: column; align-items: center; gap: 16px; padding: 48px 24px; color: var(--text-muted); text-align: center; }
.empty-state > .icon { width: 56px; height: 56px; padding: 14px; border-radius: 50%; background: var(--accent-surface); color: var(--accent-text); overflow: visible; }

.facts { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 8px 16px; }
.facts dt { color: var(--text-muted); }
.facts dd { text-align: right; }
.totals > :nth-last-child(-n + 2) { color: var(--text); font-size: 1.25rem; font-weight: 600; }
.details dt { color: var(--text-muted); font-size: 0.8125rem; }
.details dd + dt { margin-top: 12px; }

.timeline { padding: 0; list-style: none; }
.timeline li { display: flex; gap: 12px; }
.timeline li:not(:last-child) { padding-bottom: 16px; background: linear-gradient(var(--accent), var(--accent)) 11px 0 / 2px 100% no-repeat; }
.timeline .icon { width: 24px; height: 24px; padding: 4px; border-radius: 50%; background: var(--accent); color: var(--on-accent); }
.timeline .cancelled .icon { background: var(--danger-surface); color: var(--danger); }

.thumbnail { display: grid; flex: none; place-items: center; width: 48px; height: 48px; border-radius: 12px; background: var(--surface-muted); color: var(--text-muted); object-fit: contain; }
.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr)); gap: 16px; padding: 0; list-style: none; }
.gallery img { display: block; width: 100%; aspect-ratio: 1; border: 1px solid var(--border); border-radius: 12px; background: var(--surface-muted); object-fit: contain; }
.gallery .row { justify-content: start; gap: 4px; margin-top: 8px; }
.news-text { align-items: start; padding: 12px; border-radius: 12px; background: var(--background); }
.secret { padding: 12px; border-radius: 8px; background: var(--surface); color: var(--text); word-break: break-all; user-select: all; }

.table-card { position: relative; padding: 0; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 16px; text-align: left; }
th { color: var(--text-muted); font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }
tbody tr { border-top: 1px solid var(--border); }
:is(th, td).end { text-align: right; }
.stacking :is(strong, .row-link, p) { overflow-wrap: anywhere; }
tr:has(.row-link) { position: relative; }
tr:has(.row-link):hover { background: var(--background); }
.row-link { color: inherit; text-decoration: none; }
.row-link::after { position: absolute; inset: 0; content: ""; }
a.mono { font-weight: 400; }

@media (min-width: 60rem) {
  .shell { background: linear-gradient(to right, var(--surface) calc(15.5rem - 1px), var(--border) 0 15.5rem, transparent 0); }
  .menu-button { display: none; }
  .menu { position: static; display: flex; flex: 1; flex-direction: column; justify-content: space-between; width: auto; overflow: visible; }
}

@media (max-width: 59.99rem) {
  html { scroll-padding-top: 5rem; }
  .shell { display: block; }
  .shell > main { padding: 16px 16px 32px; }
  .sidebar { flex-direction: row; align-items: center; justify-content: space-between; gap: 8px; height: auto; padding: 8px 16px 8px 8px; border-right: 0; border-bottom: 1px solid var(--border); }
  .menu { inset: 72px 8px auto auto; width: min(20rem, 100vw - 16px); max-height: calc(100dvh - 80px); padding: 8px; border: 1px solid var(--border); border-radius: 16px; }
}

@media (max-width: 72rem) {
  .columns, .columns.aside-first { grid-template-columns: minmax(0, 1fr); }
}

@media (max-width: 46rem) {
  .filters:has([type="date"]) .search-field { flex-basis: 100%; }
  .filters .field:has([type="date"]) { flex-basis: 8.5rem; }
  .filters .field input[type="date"] { padding-inline: 6px; }
  .chips { flex-wrap: nowrap; margin: -4px -16px; padding: 4px 16px; overflow-x: auto; scroll-padding-inline: 48px; white-space: nowrap; }
  .chips a[aria-current] { scroll-initial-target: nearest; }
  .stacking, .stacking tbody { display: block; }
  .stacking :is(thead, .optional) { display: none; }
  .stacking tr { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px 12px; padding: 12px 16px; }
  .stacking tr:first-child { border-top: 0; }
  .stacking td { min-width: 0; padding: 0; }
  .stacking td:is(:first-child, .full-width) { flex-basis: 100%; }
}

@media (min-width: 23rem) and (max-width: 46rem) {
  .stacking tr:has(.corner) td:first-child { flex: 1 1 calc(100% - 9.75rem); order: -1; }
  .stacking .corner { flex-basis: 9rem; order: -1; }
}
