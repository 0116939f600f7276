"""Usage events, stored only with consent."""
