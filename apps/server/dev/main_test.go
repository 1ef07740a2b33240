package main

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestClockRunsOnFromItsStart(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		now, err := newClock("2027-04-13T15:00:00Z")
		require.NoError(t, err)

		time.Sleep(time.Minute)

		assert.Equal(t, "2027-04-13T15:01:00Z", now().Format(time.RFC3339))
	})
}

func TestInvalidClockStartNamesTheVariable(t *testing.T) {
	t.Parallel()

	_, err := newClock("tomorrow")

	assert.ErrorContains(t, err, "DEV_CLOCK_START must be an RFC 3339 instant")
}
