package: openapi
output: openapi.gen.go
generate:
  models: true
  chi-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
