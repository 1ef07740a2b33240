import { STATUS_CODES } from 'node:http';

import type { Problem } from '@catkin/mobile/src/api/generated/schemas';
import { AiSummary } from '@catkin/mobile/src/api/generated/schemas/aiSummary.zod';
import { GetPollenMapParams } from '@catkin/mobile/src/api/generated/schemas/getPollenMapParams.zod';
import cors from 'cors';
import {
  json,
  Router,
  type ErrorRequestHandler,
  type RequestHandler,
  type Response,
} from 'express';
import { z } from 'zod';

import { composeExplanation } from '../ai/compose-explanation';
import { composeReading } from '../ai/compose-reading';
import { HOUR_MS, type Clock } from '../clock';
import { createLocationModel } from '../model/location-model';
import { latSchema, lonSchema } from '../query-schemas';
import { buildConditions, type FetchState } from './build-conditions';
import { buildPollenMap } from './build-pollen-map';

const STALE_AGE_MS = 26 * HOUR_MS;
/** Longer than the app's 10 s timeout. */
const SLOW_DELAY_MS = 12_000;

const conditionsQuerySchema = z.object({ lat: latSchema, lon: lonSchema, tz: z.string().min(1) });

/** Serves the app's own API under one URL prefix for each mode. */
export function createModeRouter(clock: Clock): Router {
  return Router()
    .use(cors())
    .use('/stale', createApiRouter(clock, 'stale'))
    .use('/slow', delayResponse, createApiRouter(clock, 'ok'))
    .use('/failing', (request, response) => {
      const code = request.path.startsWith('/v1/ai/') ? 'ai_failed' : 'providers_unavailable';
      sendProblem(response, { status: 503, code, detail: 'the fake server is in failing mode' });
    })
    .use('/invalid', (_request, response) => response.json({ forecast: 'sunny', text: 42 }))
    .use(handleValidationError);
}

function createApiRouter(clock: Clock, status: FetchState['status']): Router {
  const getFetchedAtMs = () => clock() - (status === 'stale' ? STALE_AGE_MS : 0);
  return Router()
    .use(json())
    .get('/v1/conditions', (request, response) => {
      const { tz, ...location } = conditionsQuerySchema.parse(request.query);
      const model = createLocationModel(location, clock());
      response.json(buildConditions(model, tz, { status, fetchedAtMs: getFetchedAtMs() }));
    })
    .get('/v1/pollen-map', (request, response) => {
      const { type } = GetPollenMapParams.parse(request.query);
      response.json(buildPollenMap(type, getFetchedAtMs()));
    })
    .post('/v1/ai/reading', (request, response) => {
      response.json({ text: composeReading(AiSummary.parse(request.body)) });
    })
    .post('/v1/ai/explain', (request, response) => {
      response.json({ text: composeExplanation(AiSummary.parse(request.body)) });
    });
}

const delayResponse: RequestHandler = (_request, response, next) => {
  const timer = setTimeout(next, SLOW_DELAY_MS);
  response.on('close', () => clearTimeout(timer));
};

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof z.ZodError)) return next(error);
  sendProblem(response, { status: 400, code: 'invalid_parameter', detail: z.prettifyError(error) });
};

function sendProblem(response: Response, problem: Omit<Problem, 'title'>): void {
  response
    .status(problem.status)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[problem.status], ...problem });
}
