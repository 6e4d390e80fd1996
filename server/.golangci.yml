version: '2'
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - noctx
    - revive
    - testifylint
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: tenfold/dev
              desc: production code must not import dev tooling
        domain:
          files: ['**/internal/**', '!**/internal/{app,httpapi,openapi}/**', '!$test']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only the HTTP layer imports Gin
            - pkg: tenfold/internal/openapi
              desc: only the HTTP layer imports the API types
            - pkg: tenfold/internal/httpapi
              desc: imports run from the HTTP layer to the domain
        httpapi:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - pkg: gorm.io/gorm
              desc: queries belong in a domain package
    staticcheck:
      dot-import-whitelist: [tenfold/dev/testserver]
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: _test\.go
        linters: [revive]
        text: dot-imports
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tenfold]
