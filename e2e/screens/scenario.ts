import { expect, type Page, test } from '@playwright/test';

import { RESOURCES } from '@/constants/locales';
import type { PreviewOptions } from '@/dev/preview';
import type { Locale } from '@/lib/records';
import { TEST_NOW } from '@/test/fixtures';

import { openApp } from '../device';
import { checkAccessibility, readList, saveScreenshots, setDisplay } from './capture';

type Scenario = {
  page: Page;
  locale: Locale;
  /** The locale's resources, for finding controls by name. */
  texts: (typeof RESOURCES)['en'];
  /** Opens the app on the stand-in server, at `TEST_NOW` and in the scenario's locale. */
  open(options?: PreviewOptions): Promise<void>;
  /** Saves screenshots of this state, or runs axe on it, according to the Playwright project. */
  capture(name: string): Promise<void>;
};

const BROWSER_LOCALES: Record<Locale, string> = { en: 'en-GB', 'pt-PT': 'pt-PT' };

/** Declares a walk through screen states, run once per locale. */
export function defineScenario(title: string, walk: (scenario: Scenario) => Promise<void>): void {
  for (const locale of readList<Locale>('LOCALES', ['en', 'pt-PT'])) {
    test.describe(locale, () => {
      test.use({ locale: BROWSER_LOCALES[locale] });
      test(title, async ({ page }, { project }) => {
        const pageErrors: string[] = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await setDisplay(page, 'phone');
        // The two locales divide the two themes between them for axe.
        await page.emulateMedia({ colorScheme: locale === 'en' ? 'light' : 'dark' });
        await walk({
          page,
          locale,
          texts: RESOURCES[locale],
          open: ({ seed, ...options } = {}) =>
            openApp(page, {
              now: TEST_NOW.toISOString(),
              hidePanel: true,
              fontScale: Number(process.env.FONT_SCALE ?? 0),
              seed: seed && { ...seed, profile: { ...seed.profile, locale } },
              ...options,
            }),
          capture: (name) =>
            project.name === 'screenshots'
              ? saveScreenshots(page, name, locale)
              : checkAccessibility(page, name),
        });
        expect(pageErrors).toEqual([]);
      });
    });
  }
}
