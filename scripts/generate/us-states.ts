// Writes the national map's outlines from US Census Bureau boundaries in the Albers projection.
import { readFile, writeFile } from 'node:fs/promises';

import type { MultiPolygon, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import { feature } from 'topojson-client';
import { filter, filterWeight, presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { US_STATE_NAMES } from './us-state-names';

type StatesTopology = Topology<{ states: GeometryCollection<{ name: string }> }>;

const OUTPUT_PATH = 'apps/mobile/src/data/us-states.json';
/** The viewport that us-atlas projects into. */
const WIDTH = 975;
const HEIGHT = 610;
/** Areas in square viewport units, below which a vertex or an island is dropped. */
const MIN_VERTEX_AREA = 1.5;
const MIN_RING_AREA = 4;

function formatCoordinate(value: number): number {
  return Number(value.toFixed(1));
}

function formatRing(ring: Position[]): string {
  const points = ring.slice(0, -1).map((point) => point.map(formatCoordinate).join(','));
  return `M${points.join('L')}Z`;
}

/** Drops the western Aleutian Islands, which the projection puts left of the viewport. */
function listVisiblePolygons(geometry: Polygon | MultiPolygon): Position[][][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.filter((rings) => rings.flat().every(([x = 0]) => x >= 0));
}

/** Returns the interior point that is farthest from the outline. */
function findCenter(polygons: Position[][][]): { centerX: number; centerY: number } {
  const [centerX = 0, centerY = 0] = polygons
    .map((rings) => polylabel(rings as [number, number][][], 0.1))
    .reduce((best, candidate) => (candidate.distance > best.distance ? candidate : best));
  return { centerX: formatCoordinate(centerX), centerY: formatCoordinate(centerY) };
}

const sourceUrl = new URL(import.meta.resolve('us-atlas/states-albers-10m.json'));
const source = JSON.parse(await readFile(sourceUrl, 'utf8')) as StatesTopology;
const simplified = simplify(presimplify(source), MIN_VERTEX_AREA);
const topology = filter(simplified, filterWeight(simplified, MIN_RING_AREA)) as StatesTopology;
const { features } = feature(topology, topology.objects.states);

const states = [...US_STATE_NAMES].map(([code, name]) => {
  const geometry = features.find(({ properties }) => properties.name === name)?.geometry;
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') {
    throw new Error(`us-atlas has no polygon for state ${name}`);
  }
  const polygons = listVisiblePolygons(geometry);
  return { code, name, path: polygons.flat().map(formatRing).join(''), ...findCenter(polygons) };
});

await writeFile(OUTPUT_PATH, `${JSON.stringify({ width: WIDTH, height: HEIGHT, states })}\n`);
console.log(`Wrote ${states.length} states to ${OUTPUT_PATH}`);
