"""A three-outlet chain with 14 months of history, generated from a fixed seed."""
