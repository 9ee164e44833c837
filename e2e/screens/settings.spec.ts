import { createSeed } from '@/test/fixtures';

import { tap } from '../device';
import { defineScenario } from './scenario';

defineScenario('settings and about', async ({ page, texts, open, capture }) => {
  const { about, common, player, settings } = texts;
  await open({ seed: createSeed() });
  await tap(page, common.tabs.Settings, 'tab');
  await capture('settings');

  const sheetTitles = {
    language: settings.language.title,
    theme: settings.theme.title,
    figure: settings.figure.title,
    sound: player.sound.title,
  };
  for (const [name, title] of Object.entries(sheetTitles)) {
    await tap(page, new RegExp(`^${title}`));
    await capture(`settings-${name}`);
    await tap(page, common.done);
  }
  await page.getByText(settings.footer).scrollIntoViewIfNeeded();
  await capture('settings-end');

  await tap(page, new RegExp(about.title));
  await capture('about');
  await tap(page, player.warningSigns.title);
  await capture('warning-signs');
  await tap(page, common.back);
  await tap(page, about.privacy.title);
  await capture('privacy');
  await tap(page, common.back);
  await tap(page, about.licences.title);
  await capture('licences');
  await tap(page, /^@expo-google-fonts/);
  await capture('licence-text');
});
