import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { SoundSettings } from '@/components/player/sound-settings';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { type Layout, useLayout } from '@/hooks/use-layout';
import { usePreferences, useSavePreferences } from '@/hooks/use-preferences';

import { LanguageOptions } from './language-options';
import { PreferenceOptions } from './preference-options';
import { SheetRow } from './sheet-row';

const THEMES = ['system', 'light', 'dark'] as const;
const THEME_ICONS = { system: SunMoon, light: Sun, dark: Moon };
const APPEARANCES = ['medium', 'full', 'senior'] as const;

/** The figure leaves its label room for the longest word. */
function getFigureSize({ isLargeText, isNarrow }: Layout): number {
  if (isLargeText && isNarrow) return 44;
  return isLargeText || isNarrow ? 72 : 112;
}

export function AppSection(): ReactElement {
  const { t } = useTranslation(['settings', 'player']);
  const { locale, theme, figureAppearance, streakHidden } = usePreferences();
  const savePreferences = useSavePreferences();
  const figureSize = getFigureSize(useLayout());
  return (
    <ListGroup title={t('sections.app')}>
      <SheetRow icon={Globe} title={t('language.title')} value={t(`language.${locale}`)}>
        <LanguageOptions />
      </SheetRow>
      <SheetRow icon={SunMoon} title={t('theme.title')} value={t(`theme.${theme}`)}>
        <PreferenceOptions
          name="theme"
          options={THEMES.map((value) => ({
            value,
            label: t(`theme.${value}`),
            description: value === 'system' ? t('theme.systemDescription') : undefined,
            leading: <IconTile icon={THEME_ICONS[value]} />,
          }))}
        />
      </SheetRow>
      <SheetRow
        icon={PersonStanding}
        title={t('figure.title')}
        value={t(`figure.${figureAppearance}`)}
        message={t('figure.message')}
      >
        <PreferenceOptions
          name="figureAppearance"
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`figure.${value}`),
            leading: (
              <FigureThumbnail exerciseId="belly-breathing" appearance={value} size={figureSize} />
            ),
          }))}
        />
      </SheetRow>
      <SheetRow icon={Volume2} title={t('player:sound.title')} message={t('player:sound.message')}>
        <SoundSettings />
      </SheetRow>
      <ListRow
        icon={CalendarCheck}
        title={t('showStreak')}
        checked={!streakHidden}
        onPress={() => savePreferences.run({ streakHidden: !streakHidden })}
      />
    </ListGroup>
  );
}
