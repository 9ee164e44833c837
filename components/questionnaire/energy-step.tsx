import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';
import { ENERGY_LEVELS } from '@/lib/questionnaire/schema';

import { SingleChoice } from './single-choice';

const BAR = { width: 6, baseHeight: 8, heightPerLevel: 4 };

export function EnergyStep(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const styles = useStyles();
  return (
    <SingleChoice
      name="energy"
      options={ENERGY_LEVELS.map((level) => ({
        value: level,
        label: t(`energy.options.level${level}`),
        leading: (
          <View style={styles.bars}>
            {ENERGY_LEVELS.map((barLevel) => (
              <View
                key={barLevel}
                style={[
                  styles.bar,
                  barLevel <= level && styles.filled,
                  { height: BAR.baseHeight + barLevel * BAR.heightPerLevel },
                ]}
              />
            ))}
          </View>
        ),
      }))}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xxs },
  bar: { width: BAR.width, borderRadius: RADII.pill, backgroundColor: colors.accentMuted },
  filled: { backgroundColor: colors.accentGraphic },
}));
