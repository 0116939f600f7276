"""The JSON API for the supplier's ERP."""
