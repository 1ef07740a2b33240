import { existsSync } from 'node:fs';

/** Loads `.env` into `process.env`, without replacing set variables, and applies the defaults. */
export function loadDevSettings() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return {
    databaseUrl: process.env.DATABASE_URL ?? 'postgres://localhost:5432/catkin_dev',
    ports: {
      API_PORT: Number(process.env.API_PORT ?? 8080),
      PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8081),
      FAKE_SERVER_PORT: Number(process.env.FAKE_SERVER_PORT ?? 8090),
    },
  };
}
