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
.menu-footer { margin-top: 8px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 0.875rem; }
.menu-footer .row { gap: 0; }

.page-heading { min-height: 48px; }
.cluster { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; min-width: 0; }
.cluster:empty { display: none; }
.cluster > * { min-width: 0; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 21rem; align-items: start; gap: 16px; }
.grid { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr)); gap: 16px; }
.narrow { width: 100%; max-width: 36rem; }
.back-link { display: flex; align-items: center; align-self: start; gap: 4px; min-height: 48px; margin: -12px 0 -20px -6px; color: var(--text-muted); font-size: 0.875rem; text-decoration: none; }

.button { gap: 8px; }
.button:hover { filter: brightness(0.96); }
.button:disabled { background: var(--surface-muted); color: var(--text-muted); cursor: not-allowed; }
.field input[type="file"] { padding: 6px; border-style: dashed; color: var(--text-muted); cursor: pointer; }
.field ::file-selector-button { min-height: 36px; margin-right: 12px; padding: 0 12px; border: 0; border-radius: 8px; background: var(--surface-muted); color: var(--text); font: inherit; font-weight: 600; cursor: pointer; }
progress { width: 100%; accent-color: var(--accent); }

.empty-state { display: flex; flex-direction: column; align-items: center; gap: 16px; padding: 48px 24px; color: var(--text-muted); text-align: center; }
.empty-state > .icon { width: 56px; height: 56px; padding: 14px; border-radius: 50%; background: var(--accent-surface); color: var(--accent-text); overflow: visible; }

.facts { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 8px 16px; }
.facts dt { color: var(--text-muted); }
.facts dd { text-align: right; }

.table-card { position: relative; padding: 0; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 16px; text-align: left; }
th { color: var(--text-muted); font-size: 0.8125rem; font-weight: 600; }
tbody tr { border-top: 1px solid var(--border); }
:is(th, td).end { text-align: right; }

@media (min-width: 60rem) {
  .menu-button { display: none; }
  .menu { position: static; display: flex; flex: 1; flex-direction: column; justify-content: space-between; width: auto; overflow: visible; }
}

@media (max-width: 59.99rem) {
  .shell { display: block; }
  .shell > main { padding: 16px 16px 32px; }
  .sidebar { flex-direction: row; align-items: center; justify-content: space-between; gap: 8px; height: auto; padding: 8px 16px 8px 8px; border-right: 0; border-bottom: 1px solid var(--border); }
  .menu { inset: 72px 8px auto auto; width: min(20rem, 100vw - 16px); max-height: calc(100dvh - 80px); padding: 8px; border: 1px solid var(--border); border-radius: 16px; }
  .menu::backdrop { background: rgb(15 17 21 / 40%); }
}

@media (max-width: 72rem) {
  .columns { grid-template-columns: minmax(0, 1fr); }
}
