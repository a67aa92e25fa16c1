import type { EditableProgram } from '@charity/rules/contract/programs';
import { expect, test } from 'vitest';
import { programSchema, programValues, sessionValues, type SessionValues } from './programValues';

const words = { en: 'Steady', fr: 'Régulier' };
const content = {
  id: 'w1d2',
  week: 1,
  day: 2,
  kind: 'interval' as const,
  targetDistanceM: 21_097,
  targetSeconds: 1805,
  intervals: { repeats: 4, workSeconds: 60, recoverySeconds: 90 },
  notes: words,
};
const header = { version: 3, title: words, description: words, level: '5k' as const };
const program: EditableProgram = {
  ...header,
  id: 'p',
  weeks: 1,
  enrolledCount: 0,
  sessions: [{ ...content, programId: 'p' }],
};

const read = (...sessions: SessionValues[]) =>
  programSchema(program).safeParse({ ...programValues(program), sessions });

test('a program that is opened and saved is unchanged, with its session ids', () => {
  expect(programSchema(program).parse(programValues(program))).toEqual({ ...header, sessions: [content] });
});

test('a new session has no id, and its distance may be typed with a comma', () => {
  const [added] = read({ ...sessionValues({ week: 2, day: 1 }), km: ' 2,3 ' }).data?.sessions ?? [];
  expect(added).toMatchObject({ id: undefined, targetDistanceM: 2300, targetSeconds: null, intervals: null });
});

test('race day stays race day', () => {
  const race = { ...content, kind: 'long' as const, isGoal: true };
  expect(read(sessionValues(race)).data?.sessions).toEqual([race]);
});

test('a session that a colleague removed meanwhile is saved as a new one', () => {
  expect(read(sessionValues({ ...content, id: 'gone' })).data?.sessions).toEqual([
    { ...content, id: undefined },
  ]);
});

test.each([
  [{ km: '500' }, 'km', 'Use at most 100.'],
  [{ km: 'far' }, 'km', 'Enter a number, such as 0.5.'],
  [{ minutes: '0:30' }, 'minutes', 'Use at least 1.'],
  [
    { km: '', minutes: '' },
    'minutes',
    'Give a session a target distance or duration, and a rest day neither.',
  ],
  [{ minutes: '5' }, 'intervals.repeats', 'The intervals last longer than the session.'],
  [
    { intervals: { repeats: '4', workSeconds: '', recoverySeconds: '60' } },
    'intervals.workSeconds',
    'Fill in all three, or none.',
  ],
])('%j is refused beside its own field, in its own unit', (change, field, message) => {
  const [issue] = read({ ...sessionValues(content), ...change }).error?.issues ?? [];
  expect([issue?.path.join('.'), issue?.message]).toEqual([`sessions.0.${field}`, message]);
});
