"""The pages for staff and the API for the supplier's ERP."""
