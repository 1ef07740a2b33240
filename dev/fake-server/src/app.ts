import express, { type Express } from 'express';

import { createModeRouter } from './api/mode-router';
import type { Clock } from './clock';
import { createAiRouter } from './providers/ai-router';
import { createAirRouter, createWeatherRouter } from './providers/open-meteo-routers';
import { createPollenRouter } from './providers/pollen-router';

export function createApp(clock: Clock): Express {
  return express()
    .get('/healthz', (_request, response) => response.json({ status: 'ok' }))
    .use('/pollen', createPollenRouter(clock))
    .use('/air', createAirRouter(clock))
    .use('/weather', createWeatherRouter(clock))
    .use('/ai', createAiRouter(clock))
    .use(createModeRouter(clock));
}
