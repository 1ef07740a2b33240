// Package grid maps coordinates to 0.1° cells. Providers and the database see only cells.
package grid

import (
	"fmt"
	"math"
	"strconv"
)

const (
	cellsPerDegree       = 10
	antimeridianLonIndex = 180 * cellsPerDegree
)

// Cell is a 0.1° square, identified by its center in tenths of a degree.
type Cell struct {
	LatIndex int16
	LonIndex int16
}

// NewCell returns the cell whose center is nearest to lat in [-90, 90] and lon in [-180, 180].
func NewCell(lat, lon float64) Cell {
	cell := Cell{
		LatIndex: int16(math.Round(lat * cellsPerDegree)),
		LonIndex: int16(math.Round(lon * cellsPerDegree)),
	}
	if cell.LonIndex == antimeridianLonIndex {
		cell.LonIndex = -antimeridianLonIndex
	}
	return cell
}

// FormatLat returns the latitude of the center with one decimal.
func (c Cell) FormatLat() string { return formatDegrees(c.LatIndex) }

// FormatLon returns the longitude of the center with one decimal.
func (c Cell) FormatLon() string { return formatDegrees(c.LonIndex) }

func (c Cell) String() string { return fmt.Sprintf("%s,%s", c.FormatLat(), c.FormatLon()) }

func formatDegrees(index int16) string {
	return strconv.FormatFloat(float64(index)/cellsPerDegree, 'f', 1, 64)
}
