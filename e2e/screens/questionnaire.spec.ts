import { JOINTS } from '@/lib/catalog/types';
import { capitalize, formatWeekday } from '@/lib/format';
import { createProfile, createSeed } from '@/test/fixtures';
import { startsWith } from '@/test/starts-with';

import { tap } from '../device';
import { defineScenario } from './scenario';

defineScenario('first questionnaire', async ({ page, locale, texts, open, capture }) => {
  const { common, questionnaire, preview } = texts;
  await open({ seed: { profile: createProfile() } });
  await tap(page, common.conditions.fibromyalgia, 'checkbox');
  await tap(page, common.conditions.pots, 'checkbox');
  await capture('questionnaire-conditions');

  const otherField = page.getByRole('textbox', { name: questionnaire.conditions.other });
  await otherField.fill('Migraine, '.repeat(11));
  await tap(page, common.continue);
  await capture('questionnaire-conditions-error');
  await otherField.fill('');
  await tap(page, common.continue);

  await tap(page, common.continue);
  await capture('questionnaire-floor-error');
  await tap(page, startsWith(questionnaire.yes), 'radio');
  await tap(page, common.continue);

  await tap(page, common.continue);
  await capture('questionnaire-joints-error');
  await page.getByTestId('body-map-wrists').first().click();
  await tap(page, common.joints.neck, 'checkbox');
  await capture('questionnaire-joints');
  await tap(page, common.continue);

  await tap(page, questionnaire.yes, 'radio');
  await capture('questionnaire-mat');
  await tap(page, common.continue);

  await tap(page, startsWith(questionnaire.standing.options.short.label), 'radio');
  await capture('questionnaire-standing');
  await tap(page, common.continue);

  const tapWeekday = (weekday: number) =>
    tap(page, capitalize(formatWeekday(weekday, 'weekday', locale)), 'checkbox');
  for (const weekday of [1, 2, 4]) await tapWeekday(weekday);
  await tap(page, common.continue);
  await capture('questionnaire-weekdays-error');
  await tapWeekday(6);
  await capture('questionnaire-weekdays');
  await tap(page, common.continue);

  await tap(page, questionnaire.energy.options.level3, 'radio');
  await capture('questionnaire-energy');
  await tap(page, common.continue);

  await tap(page, questionnaire.no, 'radio');
  await capture('questionnaire-delayed-symptoms');
  await tap(page, questionnaire.seePlan);

  await page.getByText(preview.madeForYou).waitFor();
  await capture('plan-preview');
  await page.getByText(texts.plan.conditionTips.fibromyalgia).scrollIntoViewIfNeeded();
  await capture('plan-preview-weeks');
  await tap(page, startsWith(`${preview.grid.session.replace('{{index}}', '1')},`));
  await capture('plan-preview-session');
});

defineScenario('edited questionnaire', async ({ page, texts, open, capture }) => {
  const { common, questionnaire, settings, preview } = texts;
  await open({
    seed: createSeed({
      doneCount: 9,
      answers: {
        conditions: ['arthritis'],
        canUseFloor: false,
        excludedExerciseIds: ['toe-lifts'],
      },
    }),
  });
  await tap(page, common.tabs.Settings, 'tab');
  await tap(page, settings.seePlan);
  await capture('plan-current');
  await tap(page, common.back);

  await tap(page, settings.editQuestionnaire);
  await capture('questionnaire-overview');

  await tap(page, startsWith(questionnaire.hasMat.name));
  await capture('questionnaire-mat-no-floor');
  await tap(page, common.done);
  await tap(page, startsWith(questionnaire.painfulJoints.name));
  for (const joint of JOINTS) await tap(page, common.joints[joint], 'checkbox');
  await capture('questionnaire-relaxation');
  await tap(page, common.done);
  await tap(page, startsWith(questionnaire.standing.name));
  await capture('questionnaire-standing-excluded');
  await tap(page, common.done);
  await tap(page, startsWith(questionnaire.delayedSymptoms.name));
  await tap(page, questionnaire.yes, 'radio');
  await capture('questionnaire-fixed-duration');
  await tap(page, common.done);

  await tap(page, common.back);
  await capture('questionnaire-discard');
  await tap(page, common.unsaved.keepEditing);

  await tap(page, questionnaire.seePlan);
  await page.getByText(preview.caution.title).waitFor();
  await capture('plan-preview-caution');
});
