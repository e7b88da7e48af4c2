version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - gosec
    - intrange
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    gosec:
      excludes:
        # Both flag each use of an idiom: a numeric conversion, and a path that the operator supplies.
        - G115
        - G304
    thelper:
      tb:
        name: false
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Code outside the release has fixed credentials, seeded random numbers and child processes by design.
      - path: (_test\.go$|test/|^bench/|^dev/)
        linters: [gosec]

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [hortai/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
