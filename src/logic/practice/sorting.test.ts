import { calculateDurationSeconds } from './sorting';

const MINUTE_MS = 60_000;

function createDraft(decisionMinutes, finishMinute) {
  return {
    startedAtMs: 0,
    decisions: decisionMinutes.map((minute) => ({
      choice: 'keep',
      decidedAtMs: minute * MINUTE_MS,
    })),
    finishedAtMs: finishMinute * MINUTE_MS,
  };
}

it('measures an uninterrupted session from start to finish', () => {
  expect(calculateDurationSeconds(createDraft([1, 4], 5))).toBe(300);
});

it('measures a session without decisions that outlasts the 15-minute timer', () => {
  expect(calculateDurationSeconds(createDraft([], 16))).toBe(960);
});

it('excludes an overnight break from durationSeconds', () => {
  expect(calculateDurationSeconds(createDraft([2, 600], 601))).toBe(180);
});

it('excludes an interval in which the clock moved backwards', () => {
  expect(calculateDurationSeconds(createDraft([2], -60))).toBe(120);
});
