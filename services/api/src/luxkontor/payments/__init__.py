"""Online payment through the operator's payment service."""
