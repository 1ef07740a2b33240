import type { AirSample, Coordinates, WeatherSample } from './types';

/** Fixed values that replace the regional ones in one 0.1° grid cell. */
export interface Scenario extends Coordinates {
  timezone: string;
  /** The index of each plant from today on. Unlisted plants are 0. Null: not covered. */
  upisByPlant: Record<string, number[]> | null;
  /** Null: the air provider fails. */
  air: AirSample | null;
  /** `hourIndex` counts from today's local midnight. Other fields are calm and dry. */
  getWeather?: (hourIndex: number) => Partial<WeatherSample>;
}

/** Gas concentrations whose sub-indexes stay below that of the scenario's PM2.5. */
const LOW_GASES = { o3: 42, no2: 14, so2: 2.6, co: 230 };

/** The pressure falls 7 hPa from 05:00 to 10:00, and thunderstorms follow from 14:00 to 20:00. */
function getStormWeather(hourIndex: number): Partial<WeatherSample> {
  const isStormHour = hourIndex >= 14 && hourIndex < 20;
  return {
    pressureHpa: 1016 - 1.4 * Math.min(5, Math.max(0, hourIndex - 5)),
    stormProb: isStormHour ? 60 : 10,
    precipMm: isStormHour ? 2.4 : 0,
  };
}

const SCENARIOS = {
  // Grass 4 and AQI 40: score 56, grade D. The best day is the fourth for grass, the third for oak.
  austin: {
    lat: 30.3,
    lon: -97.7,
    timezone: 'America/Chicago',
    upisByPlant: {
      graminales: [4, 5, 3, 1, 2],
      oak: [2, 3, 0, 1, 2],
      ash: [2, 2, 1, 1, 1],
      pine: [1, 2, 1, 0, 1],
      ragweed: [1, 1, 1, 0, 0],
    },
    air: { ...LOW_GASES, pm25: 7.2, o3: 68 },
  },
  // No pollen and AQI 20: grade A+.
  seattle: {
    lat: 47.6,
    lon: -122.3,
    timezone: 'America/Los_Angeles',
    upisByPlant: { alder: [0, 0, 1, 2, 1], birch: [0, 1, 1, 2, 2] },
    air: { ...LOW_GASES, pm25: 3.6 },
  },
  atlanta: {
    lat: 33.8,
    lon: -84.4,
    timezone: 'America/New_York',
    upisByPlant: {
      oak: [5, 3, 4, 5, 4],
      pine: [4, 2, 3, 4, 4],
      birch: [1, 1, 1, 2, 1],
      graminales: [2, 1, 2, 3, 2],
    },
    air: { ...LOW_GASES, pm25: 7.2 },
    getWeather: getStormWeather,
  },
  // Smoke: AQI 180.
  sacramento: {
    lat: 38.6,
    lon: -121.5,
    timezone: 'America/Los_Angeles',
    upisByPlant: { oak: [1, 2, 2, 3, 2], graminales: [1, 1, 2, 2, 3] },
    air: { ...LOW_GASES, pm25: 96.9, co: 1400 },
  },
  reykjavik: {
    lat: 64.1,
    lon: -21.9,
    timezone: 'Atlantic/Reykjavik',
    upisByPlant: null,
    air: { ...LOW_GASES, pm25: 3.6 },
  },
  denver: {
    lat: 39.7,
    lon: -105,
    timezone: 'America/Denver',
    upisByPlant: {
      cottonwood: [3, 3, 2, 1, 2],
      juniper: [2, 2, 1, 1, 1],
      graminales: [1, 1, 1, 0, 1],
    },
    air: null,
  },
} satisfies Record<string, Scenario>;

function getGridCellKey({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => Math.round(degrees * 10)).join();
}

export function findScenario(location: Coordinates): Scenario | undefined {
  const key = getGridCellKey(location);
  return Object.values(SCENARIOS).find((scenario) => getGridCellKey(scenario) === key);
}
