package devdb

import (
	"context"
	"testing"
)

// CreateForTest returns the URL of an empty database that is dropped when the test ends.
func CreateForTest(tb testing.TB) string {
	tb.Helper()
	databaseURL, err := CreateTemporary(tb.Context())
	if err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(func() {
		if err := Drop(context.WithoutCancel(tb.Context()), databaseURL); err != nil {
			tb.Error(err)
		}
	})
	return databaseURL
}
