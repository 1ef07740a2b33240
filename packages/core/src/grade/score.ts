export const GRADES = ['A+', 'A', 'B', 'C', 'D', 'F'] as const;
export type Grade = (typeof GRADES)[number];

export const MIN_SCORE_BY_GRADE: Record<Grade, number> = {
  'A+': 95,
  A: 88,
  B: 75,
  C: 60,
  D: 45,
  F: 0,
};

export const SCORE_PARTS = ['pollen', 'air', 'weather'] as const;
export type ScorePartKind = (typeof SCORE_PARTS)[number];

/** The selected UPI, the AQI and the weather penalty. Null means missing. */
export type ScoreInputs = Record<ScorePartKind, number | null>;

export interface ScorePart {
  kind: ScorePartKind;
  /** The part's own score, 0 to 100, rounded down. */
  score: number | null;
  /** What the part subtracts from the day's 100, to one decimal. */
  pointsLost: number | null;
  maxPoints: number;
}

const WEIGHT_PERCENT: Record<ScorePartKind, number> = { pollen: 50, air: 30, weather: 20 };
const MAX_SCORED_AQI = 300;

/** Integer tenths of a point, so that band edges are exact. */
export function computeTenthsLost(kind: ScorePartKind, input: number): number {
  switch (kind) {
    case 'pollen':
      return 100 * input;
    case 'air':
      return Math.min(input, MAX_SCORED_AQI);
    case 'weather':
      return 2 * input;
  }
}

export function listScoreParts(inputs: ScoreInputs): ScorePart[] {
  return SCORE_PARTS.map((kind) => {
    const input = inputs[kind];
    const maxPoints = WEIGHT_PERCENT[kind];
    if (input === null) return { kind, maxPoints, score: null, pointsLost: null };
    const tenthsLost = computeTenthsLost(kind, input);
    const score = Math.floor(100 - (10 * tenthsLost) / maxPoints);
    return { kind, maxPoints, score, pointsLost: tenthsLost / 10 };
  });
}

/**
 * The score, rounded down, or null when an input is missing. Band edges are integers, so the
 * rounded score has the same grade as the exact one.
 */
export function computeScore(inputs: ScoreInputs): number | null {
  let tenths = 1000;
  for (const kind of SCORE_PARTS) {
    const input = inputs[kind];
    if (input === null) return null;
    tenths -= computeTenthsLost(kind, input);
  }
  return Math.floor(tenths / 10);
}

export function getGrade(score: number): Grade {
  return GRADES.find((grade) => score >= MIN_SCORE_BY_GRADE[grade]) ?? 'F';
}
