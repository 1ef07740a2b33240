// Package migrations embeds the SQL that the server applies at start.
package migrations

import "embed"

// Files holds the migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
