@font-face { font-family: "IBM Plex Sans"; font-weight: 400; font-display: swap; src: url("fonts/ibm-plex-sans-400.woff2"); }
@font-face { font-family: "IBM Plex Sans"; font-weight: 600; font-display: swap; src: url("fonts/ibm-plex-sans-600.woff2"); }
@font-face { font-family: "IBM Plex Mono"; font-weight: 400; font-display: swap; src: url("fonts/ibm-plex-mono-400.woff2"); }

/* The values equal those of packages/ui/src/theme/colors.ts. */
:root {
  --background: #f6f5f2; --surface: #ffffff; --surface-muted: #eceae5; --border: #dfdcd5;
  --text: #171a20; --text-muted: #5b616b; --accent: #ffb224; --on-accent: #171a20;
  --accent-text: #805000; --accent-surface: #fff2d6; --success: #17703f; --success-surface: #dff3e6;
  --warning: #a34a00; --warning-surface: #ffebd9; --danger: #b42318; --danger-surface: #fde5e2;
  --info: #1d55b8; --info-surface: #e2ecfd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1115; --surface: #1a1d23; --surface-muted: #262a32; --border: #323741;
    --text: #f2f1ed; --text-muted: #a4aab4; --accent-text: #ffc75e; --accent-surface: #3a2c0e;
    --success: #62d394; --success-surface: #12301f; --warning: #ffa05c; --warning-surface: #3b2210;
    --danger: #ff8f85; --danger-surface: #3d1815; --info: #8fb8ff; --info-surface: #16284a;
  }
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.375 "IBM Plex Sans", system-ui, sans-serif; overflow-wrap: break-word; }
h1 { font-size: 1.75rem; line-height: 1.22; font-weight: 600; }
h2 { font-size: 1.125rem; line-height: 1.33; font-weight: 600; }
strong { font-weight: 600; }
a { color: var(--accent-text); font-weight: 600; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }

.page { display: flex; flex-direction: column; gap: 28px; max-width: 28rem; min-height: 100dvh; margin: 0 auto; padding: 24px 16px 8px; }
.page.wide { max-width: 48rem; }
.brand { display: flex; align-items: center; gap: 12px; font-size: 1.125rem; font-weight: 600; }
.page-footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; margin-top: auto; }
.page-footer a { padding: 15px 0; color: var(--text-muted); font-size: 0.8125rem; font-weight: 400; }

.stack { display: flex; flex-direction: column; gap: 16px; }
.row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }

.muted { color: var(--text-muted); }
.caption { color: var(--text-muted); font-size: 0.8125rem; }
.mono { font-family: "IBM Plex Mono", monospace; }
.amount { font-variant-numeric: tabular-nums; white-space: nowrap; }
.danger-text { color: var(--danger); }

.field { display: flex; flex-direction: column; gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field :is(input, select, textarea) { width: 100%; min-height: 48px; padding: 12px; border: 1px solid var(--text-muted); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; }
.field :is(input, select, textarea)[aria-invalid] { border-color: var(--danger); }
.field input[readonly] { border-color: var(--border); background: var(--surface-muted); text-overflow: ellipsis; }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 48px; }
.checkbox input { flex: none; width: 24px; height: 24px; accent-color: var(--accent); }

.button { display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 8px 20px; border: 0; border-radius: 12px; background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.7; }
.button.secondary { background: var(--surface-muted); color: var(--text); }
.button.plain { margin-block: -8px; background: none; color: var(--accent-text); }

.notice { padding: 12px 16px; border-radius: 12px; background: var(--surface-muted); }
.badge { display: inline-block; padding: 2px 8px; border-radius: 6px; background: var(--surface-muted); font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }
:is(.notice, .badge).accent { background: var(--accent-surface); color: var(--accent-text); }
:is(.notice, .badge).success { background: var(--success-surface); color: var(--success); }
:is(.notice, .badge).warning { background: var(--warning-surface); color: var(--warning); }
:is(.notice, .badge).info { background: var(--info-surface); color: var(--info); }
:is(.notice, .badge, .button).danger { background: var(--danger-surface); color: var(--danger); }
