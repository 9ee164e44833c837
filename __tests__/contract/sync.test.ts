import { createSeed, createWorkout } from '@/test/fixtures';

import { expectError, SERVERS, setUpClient } from './servers';

function createRecord(type, { id = 'me', ...data }, overrides = {}) {
  return { type, id, updatedAt: 1000, writeId: 'b', deleted: false, data, ...overrides };
}

function createWorkoutRecord(data = {}) {
  return createRecord('workout', createWorkout('2027-01-27', data));
}

describe.each(SERVERS)('%s', (_name, startServer) => {
  const client = setUpClient(startServer);
  const { createAccount, pullAll } = client;
  let api;
  let token;
  beforeEach(async () => {
    api = client.api;
    ({ token } = await createAccount());
  });

  test('every record type that the app writes is returned unchanged', async () => {
    const { profile, questionnaire, plans, workouts } = createSeed({ doneCount: 1 });
    const [{ id: workoutId, endedAt: unlockedAt }] = workouts;
    const code = 'first-session';
    const records = [
      createRecord('profile', profile, { updatedAt: 0 }),
      createRecord('questionnaire', questionnaire),
      createRecord('plan', plans[0]),
      createRecord('workout', { ...workouts[0], note: 'Ótimo 🙂 <b>', newerField: [1] }),
      createRecord('achievement', { id: `${code}:${workoutId}`, code, workoutId, unlockedAt }),
      createRecord('reminderSettings', { enabled: true, weekdays: [1, 4], time: '18:00' }),
      createRecord('healthSettings', { enabled: true }),
    ];

    expect(await api.pushRecords(token, records)).toEqual({
      rejected: [],
      serverTime: expect.any(Number),
    });
    expect(await pullAll(token)).toEqual(records);
  });

  test.each([
    ['280 emoji', '🙂'.repeat(280)],
    ['280 control characters', '\u0001'.repeat(280)],
    ['a NUL', 'before\u0000after'],
    ['a lone surrogate', `${'a'.repeat(279)}\ud83d`],
  ])('a note with %s is returned unchanged', async (_description, note) => {
    const record = createWorkoutRecord({ note });

    await api.pushRecords(token, [record]);

    expect(await pullAll(token)).toEqual([record]);
  });

  test('another user receives none of the records', async () => {
    await api.pushRecords(token, [createWorkoutRecord()]);

    const other = await createAccount('requestMagicLink', `other-${client.email}`);

    expect(await pullAll(other.token)).toEqual([]);
  });

  test.each([
    ['a later updatedAt', { updatedAt: 1001, writeId: 'a' }],
    ['a greater writeId', { writeId: 'c' }],
    ['an earlier tombstone', { updatedAt: 1, deleted: true, data: {} }],
  ])('%s wins in either order', async (_case, changes) => {
    const [first, second] = [createWorkoutRecord(), createWorkoutRecord()];
    const winners = [first, second].map((record) => ({ ...record, ...changes }));

    await api.pushRecords(token, [winners[0], second]);
    await api.pushRecords(token, [first, winners[1]]);

    expect(await pullAll(token)).toEqual(winners);
  });

  test('a repeated push does not move the cursor', async () => {
    const records = [createWorkoutRecord()];
    await api.pushRecords(token, records);
    const { ts } = await api.pullRecords(token, 0);

    await api.pushRecords(token, records);

    expect(await api.pullRecords(token, ts)).toMatchObject({ records: [], ts, hasMore: false });
  });

  test('each invalid record is rejected by index, and the valid one is stored', async () => {
    const validRecord = createWorkoutRecord({ note: '🙂'.repeat(280) });

    const { rejected } = await api.pushRecords(token, [
      createWorkoutRecord({ note: 'a'.repeat(281) }),
      validRecord,
      { ...createWorkoutRecord(), type: 'sleep' },
      createWorkoutRecord({ newerField: 'a'.repeat(5000) }),
    ]);

    expect(rejected).toEqual([
      { index: 0, code: 'invalid_field', field: 'note' },
      { index: 2, code: 'unknown_type' },
      { index: 3, code: 'record_too_large' },
    ]);
    expect(await pullAll(token)).toEqual([validRecord]);
  });

  test('a push of 101 records is too large', async () => {
    const records = Array.from({ length: 101 }, () => createWorkoutRecord());

    await expectError(api.pushRecords(token, records), 'payload_too_large');
  });

  test('a page holds 1,000 records', async () => {
    for (let count = 0; count < 11; count += 1) {
      await api.pushRecords(
        token,
        Array.from({ length: 100 }, () => createWorkoutRecord()),
      );
    }

    const first = await api.pullRecords(token, 0);
    const second = await api.pullRecords(token, first.ts);

    expect([first, second].map(({ records, hasMore }) => [records.length, hasMore])).toEqual([
      [1000, true],
      [100, false],
    ]);
  });

  test('the stream opens with a heartbeat and signals a push', async () => {
    const connection = new AbortController();
    const events = [];

    const stream = api.streamChanges(token, connection.signal, {
      onHeartbeat() {
        events.push('heartbeat');
        api.pushRecords(token, [createWorkoutRecord()]);
      },
      onChange() {
        events.push('changed');
        connection.abort();
      },
    });

    await expect(stream).rejects.toBeDefined();
    expect(events).toEqual(['heartbeat', 'changed']);
  });
});
