import { questionnaireSchema, toQuestionnaireInput } from '@/lib/questionnaire/schema';
import { createQuestionnaire } from '@/test/fixtures';

const parseAnswers = (overrides: object) =>
  questionnaireSchema.safeParse({ ...toQuestionnaireInput(createQuestionnaire()), ...overrides });

test('stored answers pass through the form unchanged', () => {
  const answers = createQuestionnaire({
    conditions: ['me-cfs'],
    otherCondition: 'Migraine',
    excludedExerciseIds: ['bridge'],
  });
  expect(questionnaireSchema.parse(toQuestionnaireInput(answers))).toEqual(answers);
});

test.each([
  ['weekdays', [1, 2, 3]],
  ['weekdays', [1, 2, 3, 4, 5]],
  ['weekdays', [1, 1, 2, 3]],
  ['weekdays', [1, 2, 3, 7]],
  ['energy', 0],
  ['energy', 6],
  ['energy', 2.5],
  ['otherCondition', 'a'.repeat(101)],
  ['canUseFloor', undefined],
  ['painfulJoints', undefined],
  ['standing', 'sometimes'],
])('%s rejects %j', (field, value) => {
  expect(parseAnswers({ [field]: value }).error?.issues[0]?.path[0]).toBe(field);
});

test('otherCondition is trimmed, and its limit counts code points', () => {
  const text = '🌿'.repeat(100);
  expect(parseAnswers({ otherCondition: ` ${text} ` }).data?.otherCondition).toBe(text);
});

test('a blank otherCondition is omitted', () => {
  expect(parseAnswers({ otherCondition: '  ' }).data).toStrictEqual(createQuestionnaire());
});

test.each([
  [{ conditions: ['me-cfs'] }, true],
  [{ conditions: ['arthritis', 'long-covid'] }, true],
  [{ delayedSymptoms: 'yes' }, true],
  [{ delayedSymptoms: 'unsure' }, true],
  [{ conditions: ['pots'] }, false],
  [{ conditions: ['me-cfs'], fixedDuration: false }, false],
  [{ fixedDuration: true }, true],
])('%j gives fixedDuration %s', (overrides, expected) => {
  expect(parseAnswers(overrides).data?.fixedDuration).toBe(expected);
});

test('a stored fixedDuration stays on when its reason is removed', () => {
  const stored = createQuestionnaire({ conditions: ['me-cfs'], fixedDuration: true });
  expect(
    parseAnswers({ ...toQuestionnaireInput(stored), conditions: [] }).data?.fixedDuration,
  ).toBe(true);
});
