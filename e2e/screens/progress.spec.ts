import { createSeed, createWorkout } from '@/test/fixtures';
import { createVariedSeed, TEN_YEAR_WORKOUT_COUNT } from '@/test/progress-fixtures';

import { tap } from '../device';
import { defineScenario } from './scenario';

const NOW = new Date('2027-02-10T09:41:00Z');

defineScenario('progress without workouts', async ({ page, texts, open, capture }) => {
  const { achievements } = texts.progress;
  await open({ seed: createSeed() });
  await tap(page, texts.common.tabs.Progress, 'tab');
  await capture('progress-empty');
  await tap(page, `${achievements['10-sessions'].title}, ${achievements.notReached}`);
  await capture('progress-achievement-locked');
  await tap(page, texts.common.close);
  await tap(page, texts.common.tabs.Settings, 'tab');
  await tap(page, new RegExp(texts.progress.share.title));
  await capture('share-summary-empty');
});

defineScenario('progress in the first week', async ({ page, texts, open, capture }) => {
  await open({ seed: createVariedSeed({ doneCount: 2, profile: { streakHidden: true } }) });
  await tap(page, texts.common.tabs.Progress, 'tab');
  await capture('progress-first-week');
});

defineScenario('progress, workout detail and summary', async ({ page, texts, open, capture }) => {
  const { common, progress } = texts;
  await open({ now: NOW.toISOString(), seed: createVariedSeed({ doneCount: 16, now: NOW }) });
  await tap(page, common.tabs.Progress, 'tab');
  await capture('progress');
  await tap(page, `${progress.achievements['half-plan'].title}, ${progress.achievements.reached}`);
  await capture('progress-achievement');
  await tap(page, common.close);

  await tap(page, new RegExp(progress.share.title));
  await tap(page, new RegExp(progress.share.includesNotes.label), 'checkbox');
  await capture('share-summary');
  await tap(page, common.back);
  await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, 600));
  await capture('progress-history');

  await tap(page, new RegExp(progress.history.session.replace('{{index}}', '16')));
  await capture('workout');
  await tap(page, progress.delete.open);
  await capture('workout-delete');
  await tap(page, progress.delete.cancel);
  await page.getByRole('textbox').fill(`${progress.note.placeholder}. `.repeat(12));
  await capture('workout-note-too-long');
  await tap(page, common.back);
  await capture('workout-unsaved');
  await page.evaluate(() =>
    window.services.database.write((transaction) =>
      transaction.run('UPDATE workouts SET deleted = 1'),
    ),
  );
  await page.getByText(progress.detail.deletedTitle).waitFor();
  await capture('workout-deleted');
});

defineScenario('an exported routine', async ({ page, texts, open, capture }) => {
  const routine = createWorkout('2026-12-30', {
    activeSec: 120,
    rounds: 1,
    exerciseIds: ['belly-breathing', 'shoulder-rolls', 'toe-lifts'],
  });
  await open({ seed: { ...createSeed(), workouts: [routine] } });
  await page.evaluate(
    (workoutId) =>
      window.services.database.write((transaction) =>
        transaction.run(`INSERT INTO health_exports VALUES ('${workoutId}', 1, 1)`),
      ),
    routine.id,
  );
  await tap(page, texts.common.tabs.Progress, 'tab');
  await tap(page, new RegExp(texts.plan.titles.twoMinuteRoutine));
  await page.getByText(texts.progress.detail.exported).waitFor();
  await capture('workout-routine');
});

defineScenario('progress after ten years', async ({ page, texts, open, capture }) => {
  await open({ seed: createVariedSeed({ doneCount: TEN_YEAR_WORKOUT_COUNT }) });
  await tap(page, texts.common.tabs.Progress, 'tab');
  const historyRowName = new RegExp(texts.progress.history.session.replace('{{index}}', '\\d'));
  await page.getByRole('button', { name: historyRowName }).first().waitFor({ timeout: 60_000 });
  await capture('progress-ten-years');
});

defineScenario('progress with a read error', async ({ page, texts, open, capture }) => {
  await open({ seed: createSeed() });
  await page.evaluate(() =>
    window.services.database.read((reader) => reader.run('DROP TABLE achievements')),
  );
  // Progress may have been preloaded before the table was dropped.
  await page.reload();
  await tap(page, texts.common.tabs.Progress, 'tab');
  await page.getByText(texts.common.errors.loadTitle).waitFor();
  await capture('progress-error');
});
