"""Training and export of the change detection network."""
