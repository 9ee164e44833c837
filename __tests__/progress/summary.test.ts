import type { Seed } from '@/dev/seed';
import { loadSummary, type SummaryOptions } from '@/lib/progress/summary';
import { createSummaryDocument } from '@/lib/progress/summary-document';
import type { Locale } from '@/lib/records';
import { createQuestionnaire, createSeed, createWorkout } from '@/test/fixtures';
import { createTestServices } from '@/test/test-services';

const TODAY = '2027-01-28';
const DEFAULT_OPTIONS = { weekCount: 4, includesNotes: false, includesConditions: false } as const;
const PRIVATE_RECORDS = {
  questionnaire: createQuestionnaire({ conditions: ['lupus'], otherCondition: '<b>Asthma</b>' }),
  workouts: [createWorkout(TODAY, { note: '<img src=x> & "quotes" {{count}}' })],
};

async function loadTestSummary(records: Partial<Seed>, options: Partial<SummaryOptions> = {}) {
  const { database } = await createTestServices({ seed: { ...createSeed(), ...records } });
  return database.read((reader) => loadSummary(reader, TODAY, { ...DEFAULT_OPTIONS, ...options }));
}

async function renderDocument(
  records: Partial<Seed>,
  options: Partial<SummaryOptions> = {},
  locale: Locale = 'en',
) {
  return createSummaryDocument(await loadTestSummary(records, options), locale);
}

test('the period holds the chosen weeks, and the all-time totals hold every workout', async () => {
  const workouts = [
    createWorkout('2027-01-03', { plannedSessionId: '1:1' }),
    createWorkout('2027-01-04', { plannedSessionId: '1:2' }),
  ];
  expect(await loadTestSummary({ workouts })).toMatchObject({
    firstDate: '2027-01-04',
    period: { sessionCount: 1, minutes: 10 },
    weeks: [{ minutes: 10 }, { minutes: 0 }, { minutes: 0 }, { minutes: 0 }],
    allTime: { sessionCount: 2, minutes: 20 },
  });
});

test('the mean effort ignores unrated workouts', async () => {
  const workouts = [2, 5, undefined].map((effort) => createWorkout(TODAY, { effort }));
  expect((await loadTestSummary({ workouts })).period.meanEffort).toBe(3.5);
});

test('two low-energy workouts on one date are one low-energy day', async () => {
  const workouts = [1, 2].map(() => createWorkout(TODAY, { lowEnergy: true }));
  expect((await loadTestSummary({ workouts })).period).toMatchObject({
    lowEnergyDayCount: 1,
    lowEnergyMinutes: 20,
  });
});

test('an answer stored on two workouts counts once, in the week of the later one', async () => {
  const checkIns = [{ answer: 'worse' as const, answeredAt: '2027-01-26T08:00:00.000Z' }];
  const workouts = ['2027-01-24', '2027-01-25'].map((date) => createWorkout(date, { checkIns }));
  const { period, weeks } = await loadTestSummary({ workouts });
  expect(period.checkInCounts).toEqual({ better: 0, same: 0, worse: 1 });
  expect(weeks.map((week) => week.checkInCounts.worse)).toEqual([0, 1]);
});

test('notes are listed newest first', async () => {
  const workouts = ['2027-01-18', '2027-01-25'].map((date) => createWorkout(date, { note: date }));
  const { notes } = await loadTestSummary({ workouts }, { includesNotes: true });
  expect(notes?.map((note) => note.text)).toEqual(['2027-01-25', '2027-01-18']);
});

test('the document has no notes or conditions by default', async () => {
  expect((await renderDocument(PRIVATE_RECORDS)).content).not.toMatch(/quotes|Lupus|Asthma/);
});

test('notes are escaped, and included without the conditions', async () => {
  const { content } = await renderDocument(PRIVATE_RECORDS, { includesNotes: true });
  expect(content).toContain('&#60;img src=x&#62; &#38; &#34;quotes&#34; {{count}}');
  expect(content).not.toContain('Lupus');
});

test('conditions are escaped, and included without the notes', async () => {
  const { content } = await renderDocument(PRIVATE_RECORDS, { includesConditions: true });
  expect(content).toContain('Lupus, &#60;b&#62;Asthma&#60;/b&#62;');
  expect(content).not.toContain('quotes');
});

test('the document says when no condition was reported', async () => {
  expect((await renderDocument({}, { includesConditions: true })).content).toContain(
    'None reported',
  );
});

test('a paused week is marked', async () => {
  const plans = [{ ...createSeed().plans[0], pauseIntervals: [{ startDate: '2027-01-26' }] }];
  expect((await renderDocument({ plans })).content).toMatch(/25 Jan\s+<small>paused/);
});

test('the Portuguese document has its own name, dates and decimal comma', async () => {
  const workouts = [2, 3].map((effort) => createWorkout(TODAY, { effort }));
  const { content, fileName } = await renderDocument({ workouts }, {}, 'pt-PT');
  expect(fileName).toBe('brando-resumo-2027-01-28.pdf');
  expect(content).toContain('25 de janeiro de 2027 a 28 de janeiro de 2027');
  expect(content).toContain('<td>2,5</td>');
});
