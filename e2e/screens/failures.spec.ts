import type { Page } from '@playwright/test';

import type { PreviewServices } from '@/dev/preview';
import { createSeed } from '@/test/fixtures';
import { startsWith } from '@/test/starts-with';

import { tap } from '../device';
import { defineScenario } from './scenario';

/** Runs `patch` in the page before the app starts. `patch` must not capture variables. */
function patchServices(page: Page, patch: (services: PreviewServices) => void) {
  return page.addInitScript(`
    Object.defineProperty(window, 'services', {
      configurable: true,
      set(value) {
        (${patch.toString()})(value);
        Object.defineProperty(window, 'services', { value });
      },
    });
  `);
}

function rejectDatabaseCalls(page: Page, method: 'read' | 'write') {
  return page.evaluate((name) => {
    window.services.database[name] = () => Promise.reject(new Error('expected failure'));
  }, method);
}

defineScenario('startup error', async ({ page, texts, open, capture }) => {
  await patchServices(page, ({ database }) => {
    database.read = () => Promise.reject(new Error('expected failure'));
  });
  await open();
  await page.getByText(texts.common.errors.startupTitle).waitFor();
  await capture('startup-error');
});

defineScenario('unexpected error', async ({ page, texts, open, capture }) => {
  await patchServices(page, ({ notifier }) => {
    notifier.subscribeToResponses = () => {
      throw new Error('expected failure');
    };
  });
  await open({ seed: createSeed() });
  await page.getByText(texts.common.errors.unexpectedTitle).waitFor();
  await capture('recovery');
});

defineScenario('plan read error', async ({ page, texts, open, capture }) => {
  const { common, exercises, progress, settings } = texts;
  await patchServices(page, ({ database }) => {
    const { read } = database;
    database.read = (query) =>
      read(async (reader) => {
        const result = await query(reader);
        if (Object.hasOwn(Object(result), 'questionnaire')) throw new Error('expected failure');
        return result;
      });
  });
  await open({ seed: createSeed({ doneCount: 1 }) });
  await tap(page, common.tabs.Exercises, 'tab');
  await capture('exercises-error');
  await tap(page, common.tabs.Progress, 'tab');
  await tap(page, new RegExp(progress.history.session.replace('{{index}}', '1')));
  await tap(page, exercises['shoulder-rolls'].name);
  await capture('exercise-error');
  await tap(page, common.back);
  await tap(page, common.back);
  await tap(page, common.tabs.Settings, 'tab');
  await tap(page, settings.seePlan);
  await page.getByText(common.errors.loadTitle).last().waitFor();
  await capture('plan-error');
  await tap(page, common.back);
  await tap(page, settings.editQuestionnaire);
  await page.getByText(common.errors.loadTitle).last().waitFor();
  await capture('questionnaire-error');
  await tap(page, common.back);
  await tap(page, common.tabs.Today, 'tab');
  await capture('today-error');
});

defineScenario('slow and failed reads in Progress', async ({ page, texts, open, capture }) => {
  const { common, progress } = texts;
  await open({ seed: createSeed({ doneCount: 2 }) });
  await tap(page, common.tabs.Progress, 'tab');
  const historyRowName = new RegExp(progress.history.session.replace('{{index}}', '2'));
  await page.getByRole('button', { name: historyRowName }).waitFor();

  await rejectDatabaseCalls(page, 'read');
  await tap(page, historyRowName);
  await page.getByText(common.errors.loadTitle).waitFor();
  await capture('workout-error');
  await tap(page, common.back);
  await tap(page, new RegExp(progress.share.title));
  await page.getByText(common.errors.loadTitle).waitFor();
  await capture('share-summary-error');
  await tap(page, common.back);

  await page.evaluate(() => {
    window.services.database.read = () => new Promise(() => undefined);
  });
  await tap(page, historyRowName);
  await page.getByLabel(common.loading).waitFor();
  await capture('workout-loading');
});

defineScenario('failed saves', async ({ page, texts, open, capture }) => {
  const { common, preview, progress, questionnaire, settings } = texts;
  const waitForBanner = () => page.getByText(common.errors.action).last().waitFor();
  await open({ seed: createSeed({ doneCount: 2 }) });
  await rejectDatabaseCalls(page, 'write');

  await tap(page, common.tabs.Settings, 'tab');
  await tap(page, startsWith(settings.theme.title));
  await tap(page, settings.theme.dark, 'radio');
  await waitForBanner();
  await capture('settings-save-failed');
  await tap(page, common.done);
  await tap(page, common.close);

  await tap(page, settings.editQuestionnaire);
  await tap(page, questionnaire.seePlan);
  await tap(page, preview.saveChanges);
  await waitForBanner();
  await capture('plan-preview-save-failed');
  await tap(page, common.close);
  await tap(page, common.back);
  await tap(page, common.back);

  await tap(page, common.tabs.Progress, 'tab');
  await tap(page, new RegExp(progress.history.session.replace('{{index}}', '2')));
  await page.getByRole('textbox').fill(progress.note.placeholder);
  await tap(page, progress.detail.save);
  await waitForBanner();
  await capture('workout-save-failed');
});
