"""Users, companies, addresses and sign-in."""
