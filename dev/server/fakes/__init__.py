"""Small FastAPI applications that stand in for the operator's services."""
