.product-number { margin-top: -12px; }
.product-image { align-self: center; max-width: 100%; max-height: 22rem; border: 1px solid var(--border); border-radius: 16px; }
.product-price { font-size: 1.75rem; }
.product-actions { display: flex; flex-direction: column; gap: 8px; text-align: center; }
.product-specs { padding-block: 4px; }
.product-specs > div { padding-block: 10px; }
.product-specs > div + div { border-top: 1px solid var(--border); }
