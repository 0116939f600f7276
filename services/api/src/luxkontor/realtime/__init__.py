"""Live events: published with NOTIFY on commit and fanned out to the sockets of every API process."""
