version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - paralleltest
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/server/dev/**', '!**/cmd/bench/**']
          deny:
            - pkg: catkin/server/dev
              desc: the release must build without dev/
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    testifylint:
      # Table tests use assert on errors so that one run reports every failing case.
      disable: [require-error]
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests, fakes and the benchmark use seeded randomness, fake keys and their own processes.
      - path: _test\.go$|^dev/fakeprovider/|^cmd/bench/
        linters: [gosec]

formatters:
  enable: [gofumpt, goimports]
  settings:
    goimports:
      local-prefixes: [catkin/server]
    gofumpt:
      module-path: catkin/server
