.project-facts { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(8rem, 30%), 1fr)); gap: 12px 16px; }
.project-facts dd { white-space: pre-line; }
.project-app-link { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 16px; }
.project-app-link .button { flex: 1 1 auto; }
.project-app-link .caption { flex: 100 1 18rem; }
.project-room h2 { min-width: 0; }
.project-room ul { margin-top: 8px; padding: 0; list-style: none; }
.project-room li { display: flex; align-items: center; gap: 12px; padding: 12px 14px; }
.project-room li + li { border-top: 1px solid var(--border); }
.project-room li > div { flex: 1; min-width: 0; }
.project-thumbnail { flex: none; width: 56px; height: 56px; border-radius: 12px; background: var(--surface-muted); object-fit: contain; }
