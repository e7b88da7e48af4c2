# Sponsor cards that the app shows in the feed. docs/sources.md describes the fields.
[]
