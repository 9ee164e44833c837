import { saveRecord } from '@/db/records';
import { savePreferences } from '@/lib/preferences';
import { startWidgetRefresh } from '@/lib/widget/refresh';
import { selectWidgetRecord } from '@/lib/widget/timeline';
import { createProfile, createSeed, createWorkout } from '@/test/fixtures';
import { createTestServices } from '@/test/test-services';

async function startWidget(options) {
  const services = await createTestServices(options);
  startWidgetRefresh(services);
  await services.clock.advance(0);
  const commitChange = async (mutation) => {
    await services.database.write(mutation);
    await services.clock.advance(0);
  };
  const getRecord = (date = '2027-01-28') =>
    selectWidgetRecord(services.widgetStore.timeline, date);
  return { ...services, commitChange, getRecord };
}

test('without a plan, the widget asks to build one', async () => {
  const { getRecord } = await startWidget({ seed: { profile: createProfile() } });

  expect(getRecord()).toEqual({ date: '2027-01-28', message: 'Open the app to build your plan' });
});

test('on a plan day, the widget shows the date, minutes and seated mark', async () => {
  const { getRecord } = await startWidget({
    seed: createSeed({ answers: { standing: 'seated' } }),
  });

  expect(getRecord().session).toMatchObject({
    longStatus: 'Today, 28 January',
    nextDay: '',
    estMinutes: 10,
    seated: true,
  });
});

test('after a workout, the widget shows that today is done', async () => {
  const { getRecord, commitChange } = await startWidget({ seed: createSeed() });

  await commitChange((transaction) =>
    saveRecord(transaction, 'workout', createWorkout('2027-01-28', { plannedSessionId: '1:1' })),
  );

  expect(getRecord().session).toMatchObject({
    status: 'Done for today',
    nextDay: 'Next: Saturday',
  });
});

test('the stored timeline shows Wednesday’s session on Tuesday, without the app', async () => {
  const now = new Date('2027-01-25T09:00:00Z');
  const { getRecord } = await startWidget({
    now,
    seed: createSeed({ now, answers: { weekdays: [1, 3, 5, 6] } }),
  });

  expect(getRecord('2027-01-26').session).toMatchObject({
    status: 'Rest day',
    nextDay: 'Next: Wednesday',
  });
});

test('after the 14 coming days, the widget asks to open the app', async () => {
  const { getRecord } = await startWidget({ seed: createSeed() });

  expect(getRecord('2027-02-11').session.longStatus).toBe('Today, 11 February');
  expect(getRecord('2027-03-01').message).toBe('Open the app to see your next session');
});

test('a date before the timeline shows its first record', async () => {
  const { getRecord } = await startWidget({ seed: createSeed() });

  expect(getRecord('2027-01-27').date).toBe('2027-01-28');
});

test('a paused plan stays paused on the widget', async () => {
  const seed = createSeed();
  seed.plans[0].pauseIntervals = [{ startDate: '2027-01-28' }];
  const { getRecord } = await startWidget({ seed });

  expect(getRecord('2027-06-01').message).toBe('Your plan is paused.\nTake your time.');
});

test('a finished plan shows as finished', async () => {
  const { getRecord } = await startWidget({ seed: createSeed({ doneCount: 28 }) });

  expect(getRecord().message).toBe('Plan finished.\nBegin again when you like.');
});

test('the widget follows the language and the theme', async () => {
  const { getRecord, widgetStore, commitChange } = await startWidget({ seed: createSeed() });

  await commitChange((transaction) =>
    savePreferences(transaction, { locale: 'pt-PT', theme: 'dark' }),
  );

  expect(getRecord().session.longStatus).toBe('Hoje, 28 de janeiro');
  expect(widgetStore.timeline.theme).toBe('dark');
});

test('the timeline holds no health answers', async () => {
  const answers = { conditions: ['lupus'], otherCondition: 'Migraine', painfulJoints: ['knees'] };
  const { widgetStore } = await startWidget({ seed: createSeed({ answers }) });

  expect(JSON.stringify(widgetStore.timeline)).not.toMatch(/lupus|migraine|knee/i);
});

test('an unrelated commit publishes nothing', async () => {
  const { widgetStore, commitChange } = await startWidget({ seed: createSeed() });

  await commitChange((transaction) => savePreferences(transaction, { streakHidden: true }));

  expect(widgetStore.publishCount).toBe(1);
});

test('a failed publication is retried on foreground', async () => {
  const { appLifecycle, clock, getRecord, widgetStore, commitChange } = await startWidget({
    seed: createSeed(),
  });
  jest.spyOn(widgetStore, 'publish').mockRejectedValueOnce(new Error('disk full'));
  await commitChange((transaction) => savePreferences(transaction, { locale: 'pt-PT' }));

  appLifecycle.setForeground(true);
  await clock.advance(0);

  expect(getRecord().session.status).toBe('Hoje');
});

test('undoing a change whose publication failed publishes the earlier timeline again', async () => {
  const { widgetStore, commitChange } = await startWidget({ seed: createSeed() });
  jest.spyOn(widgetStore, 'publish').mockRejectedValueOnce(new Error('drawing failed'));
  await commitChange((transaction) => savePreferences(transaction, { locale: 'pt-PT' }));

  await commitChange((transaction) => savePreferences(transaction, { locale: 'en' }));

  expect(widgetStore.publishCount).toBe(2);
});
