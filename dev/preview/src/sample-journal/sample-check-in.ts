import { SYMPTOMS, type CheckInRecord, type Feeling, type Symptom } from '@catkin/core/journal';

import { getNoise } from './noise';
import type { SampleDay } from './sample-snapshot';

/** Indexed by grass UPI. Rough days become the majority at 3, which is then the personal limit. */
const ROUGH_SHARES = [0.02, 0.05, 0.15, 0.7, 0.85, 1];
const GOOD_SHARES = [0.85, 0.7, 0.35, 0.05, 0, 0];
const NOTE_SHARE = 0.3;

const ROUGH_DAY_SYMPTOM_SHARES: Record<Symptom, number> = {
  nose: 0.9,
  eyes: 0.7,
  throat: 0.3,
  breathing: 0.1,
  head: 0.25,
  sleep: 0.35,
};
const SYMPTOM_FACTORS: Record<Feeling, number> = { good: 0, okay: 0.4, rough: 1 };

const NOTES: Record<Feeling, string[]> = {
  good: ['Long walk, no sneezing.', 'Slept with the window open.', 'Clear head all day.'],
  okay: ['Stuffy in the morning, fine by lunch.', 'Better after a shower.', 'Mostly indoors.'],
  rough: [
    'Itchy eyes after the school run.',
    'Next door mowed the lawn.',
    'Woke up twice, blocked nose.',
    'Sneezing since the bike ride home.',
  ],
};

function chooseFeeling(ageDays: number, grassUpi: number): Feeling {
  const noise = getNoise(ageDays, 25);
  if (noise < (ROUGH_SHARES[grassUpi] ?? 0)) return 'rough';
  return 1 - noise < (GOOD_SHARES[grassUpi] ?? 0) ? 'good' : 'okay';
}

export function buildSampleCheckIn(
  { localDate, ageDays, loggedAt }: SampleDay,
  grassUpi: number,
): CheckInRecord & { feeling: Feeling } {
  const feeling = chooseFeeling(ageDays, grassUpi);
  const notes = getNoise(ageDays, 11) < NOTE_SHARE ? NOTES[feeling] : [];
  return {
    id: `sample-${localDate}`,
    localDate,
    feeling,
    note: notes[ageDays % notes.length] ?? '',
    symptoms: SYMPTOMS.filter(
      (symptom, index) =>
        getNoise(ageDays, 12 + index) <
        ROUGH_DAY_SYMPTOM_SHARES[symptom] * SYMPTOM_FACTORS[feeling],
    ),
    source: ageDays % 5 === 3 ? 'widget' : 'app',
    createdAt: loggedAt,
    updatedAt: loggedAt,
    deletedAt: null,
  };
}
