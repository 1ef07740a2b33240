import type { PollenType } from '@catkin/mobile/src/api/generated/schemas';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface PlantSample {
  type: PollenType;
  plant: string;
  upi: number;
  inSeason: boolean;
}

/** Concentrations in µg/m³. */
export interface AirSample {
  pm25: number;
  o3: number;
  no2: number;
  so2: number;
  co: number;
}

export interface WeatherSample {
  tempC: number;
  humidity: number;
  windKph: number;
  pressureHpa: number;
  /** The total of the hour that starts at the sample's time. */
  precipMm: number;
  stormProb: number;
}

/** The data of one location. A null source is not covered (pollen) or is failing (air). */
export interface LocationModel {
  samplePollen: ((epochDay: number) => PlantSample[]) | null;
  sampleAir: ((timeMs: number) => AirSample) | null;
  sampleWeather: (timeMs: number) => WeatherSample;
}
