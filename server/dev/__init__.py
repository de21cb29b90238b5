"""Development tooling. The `fallnah` package does not depend on it."""
