package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadZoneAcceptsIANANames(t *testing.T) {
	t.Parallel()
	for _, name := range []string{
		"UTC", "America/Chicago", "America/Argentina/Buenos_Aires", "America/Port-au-Prince",
		"Etc/GMT+5", "Asia/Calcutta", "US/Eastern", "EST5EDT",
	} {
		zone, err := LoadZone(name)

		require.NoError(t, err, name)
		assert.Equal(t, name, zone.String())
	}
}

func TestLoadZoneRefusesOtherNames(t *testing.T) {
	t.Parallel()
	for _, name := range []string{
		"", "Local", "localtime", "posixrules", "Factory", "right/UTC", "America//Chicago",
		"America", "America/Atlantis", "america/chicago", "../UTC", "+05:00", "UTC\n",
	} {
		_, err := LoadZone(name)

		assert.ErrorIs(t, err, ErrUnknownZone, "%q", name)
	}
}

func TestGetDateUsesTheZone(t *testing.T) {
	t.Parallel()
	zone, err := LoadZone("Asia/Kolkata")
	require.NoError(t, err)

	actual := GetDate(time.Date(2027, time.April, 12, 18, 45, 0, 0, time.UTC), zone)

	assert.Equal(t, time.Date(2027, time.April, 13, 0, 0, 0, 0, time.UTC), actual)
}
