import {
  buildAiSummary,
  canSendHealth,
  countRemainingReadings,
  getReadingContextKey,
  type AiSummary,
  type Reading,
  type ReadingKind,
} from '@catkin/core/ai';
import { addDays, toTimestamp } from '@catkin/core/dates';

import { ApiError } from '../../api/api-error';
import { deleteReadingsBefore, insertReading, listReadings } from '../../db/premium/readings';
import type { AiRequestState } from '../../store/ai-store';
import { selectIsPremium } from '../../store/premium-store';
import type { AppContext } from '../app-context';
import { getSnapshot, getToday } from '../current-state';
import { readHealthComparison } from '../health/health-comparison';
import { writeJournal } from '../journal/write-journal';

/** A change of time zone can move the local date back by two days, and their quotas must hold. */
const RETAINED_DAY_COUNT = 2;

const IDLE: AiRequestState = { status: 'idle' };

function setRequestState(app: AppContext, kind: ReadingKind, state: AiRequestState): void {
  app.stores.ai.setState(({ requests }) => ({ requests: { ...requests, [kind]: state } }));
}

async function fetchText(app: AppContext, kind: ReadingKind, summary: AiSummary): Promise<string> {
  const response = await (kind === 'decoder'
    ? app.api.createAiExplanation(summary)
    : app.api.createAiReading(summary));
  const text = response.text.trim();
  if (text === '') throw new ApiError('invalidResponse', 'response text is blank');
  return text;
}

function saveReading(app: AppContext, reading: Reading): Promise<void> {
  return writeJournal(app, async (sql) => {
    await deleteReadingsBefore(sql, addDays(reading.localDate, -RETAINED_DAY_COUNT));
    await insertReading(sql, reading);
  });
}

async function createReading(
  app: AppContext,
  kind: ReadingKind,
  hasConsentChanged: () => boolean,
): Promise<AiRequestState> {
  const localDate = getToday(app);
  const snapshot = getSnapshot(app);
  const readings = await app.database.read((sql) => listReadings(sql, kind, localDate));
  if (countRemainingReadings(kind, readings.length) === 0) return { status: 'limitReached' };

  const { healthConnected } = app.stores.settings.getState();
  const health = canSendHealth(app.stores.ai.getState().consent, healthConnected)
    ? await app.database.read((sql) => readHealthComparison(sql, localDate))
    : null;
  const summary = snapshot && buildAiSummary(snapshot, health);
  if (!summary) return { status: 'failed', failure: 'noFreshData' };

  if (hasConsentChanged()) return IDLE;
  const text = await fetchText(app, kind, summary);
  if (hasConsentChanged()) return IDLE;
  await saveReading(app, {
    id: app.device.createId(),
    localDate,
    kind,
    text,
    createdAt: toTimestamp(app.clock.getNowMs()),
    locationLabel: snapshot.locationLabel,
    contextKey: getReadingContextKey(snapshot),
  });
  return IDLE;
}

function toFailedState(error: unknown): AiRequestState {
  if (error instanceof ApiError) return { status: 'failed', failure: error };
  console.warn('AI reading could not be read or stored', error);
  return { status: 'failed', failure: 'storage' };
}

/**
 * The only sender of AI requests. It sends nothing without premium and consent, while a request of
 * `kind` is in flight, or once the day's quota is used. The outcome goes to the AI store.
 */
export async function requestReading(app: AppContext, kind: ReadingKind): Promise<void> {
  const { consent, requests } = app.stores.ai.getState();
  if (!consent || !selectIsPremium(app.stores.premium.getState())) return;
  if (requests[kind].status === 'pending') return;

  const hasConsentChanged = () => app.stores.ai.getState().consent !== consent;
  setRequestState(app, kind, { status: 'pending' });
  const state = await createReading(app, kind, hasConsentChanged).catch(toFailedState);
  if (!hasConsentChanged()) setRequestState(app, kind, state);
}

export function requestMorningReading(app: AppContext): Promise<void> {
  return requestReading(app, 'ai_morning');
}
