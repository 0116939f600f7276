.payment-facts { display: flex; flex-direction: column; gap: 8px; }
.payment-facts > div { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 16px; }
.payment-facts dt { color: var(--text-muted); }
.payment-facts dd { min-width: 0; margin-left: auto; text-align: right; }
.payment-facts .total { margin-top: 4px; padding-top: 12px; border-top: 1px solid var(--border); font-weight: 600; }
.payment-facts .total dt { color: inherit; }
.payment-facts .total dd { font-size: 1.375rem; }

.payment-lines { padding: 0; list-style: none; }
.payment-lines li { display: flex; justify-content: space-between; gap: 16px; padding-top: 12px; }
.payment-lines li + li { margin-top: 12px; border-top: 1px solid var(--border); }
.payment-lines li > div { min-width: 0; }
.payment-lines .amount { flex: none; text-align: right; }
