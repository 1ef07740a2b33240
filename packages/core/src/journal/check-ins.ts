import { toTimestamp, type LocalDate } from '../dates';
import { SYMPTOMS, type CheckInRecord, type Feeling, type Symptom } from './entities';
import { getNextUpdatedAt } from './revisions';

export interface CheckInChange {
  localDate: LocalDate;
  feeling: Feeling;
  source: CheckInRecord['source'];
  /** Undefined keeps the stored note; an empty string clears it. */
  note?: string;
  /** Undefined keeps the stored symptoms. */
  symptoms?: readonly Symptom[];
}

/** `newId` is used only when `stored` is null or deleted; a replacement keeps its `id`. */
export function applyCheckInChange(
  stored: CheckInRecord | null,
  change: CheckInChange,
  instantMs: number,
  newId: string,
): CheckInRecord {
  const replaced = stored?.deletedAt === null ? stored : null;
  const symptoms = change.symptoms ?? replaced?.symptoms ?? [];
  return {
    id: replaced?.id ?? newId,
    localDate: change.localDate,
    feeling: change.feeling,
    note: change.note ?? replaced?.note ?? '',
    symptoms: SYMPTOMS.filter((symptom) => symptoms.includes(symptom)),
    source: change.source,
    createdAt: replaced?.createdAt ?? toTimestamp(instantMs),
    updatedAt: getNextUpdatedAt(stored, instantMs),
    deletedAt: null,
  };
}

export function markCheckInDeleted(stored: CheckInRecord, nowMs: number): CheckInRecord {
  const updatedAt = getNextUpdatedAt(stored, nowMs);
  return { ...stored, feeling: null, note: '', symptoms: [], updatedAt, deletedAt: updatedAt };
}

/** A queued tap applies only when it is later than the date's last edit or deletion. */
export function isTapNewer(stored: CheckInRecord | null, tappedAtMs: number): boolean {
  return !stored || tappedAtMs > Date.parse(stored.updatedAt);
}
