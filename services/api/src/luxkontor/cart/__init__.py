"""The cart of each user, shared by the user's devices."""
