import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { HeadingRow } from '@/components/ui/heading-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';
import { listExerciseSteps } from '@/lib/catalog/exercise-texts';
import { getExercise } from '@/lib/catalog/exercises';
import type { Condition, ExerciseId } from '@/lib/catalog/types';

type Props = { exerciseId: ExerciseId; conditions: Condition[] };

export function ExerciseInstructions({ exerciseId, conditions }: Props): ReactElement {
  const { t } = useTranslation(['library', 'exercises']);
  const { t: translateExercise } = useTranslation('exercises');
  const styles = useStyles();
  const numberSize = SIZES.icon * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { breathingKey, mistakesKey } = getExercise(exerciseId);
  const mistakes = t(mistakesKey, { returnObjects: true });
  return (
    <>
      <HeadingRow title={t('detail.steps')} />
      <View style={styles.steps}>
        {listExerciseSteps(translateExercise, exerciseId, conditions).map((step, index) => (
          <View accessible key={step} style={styles.step}>
            <View style={[styles.number, { minWidth: numberSize, minHeight: numberSize }]}>
              <Text variant="tag" color="accentText">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </View>
      <ListGroup>
        <ListRow
          icon={Wind}
          title={t('detail.breathing')}
          description={<Text>{t(breathingKey)}</Text>}
        />
        <ListRow
          icon={Lightbulb}
          title={t('detail.mistakes')}
          description={mistakes.map((mistake) => (
            <View key={mistake} style={styles.mistake}>
              <Text aria-hidden>•</Text>
              <Text style={styles.stepText}>{mistake}</Text>
            </View>
          ))}
        />
      </ListGroup>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  steps: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.figureBackground,
  },
  stepText: { flex: 1 },
  mistake: { flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.xxs },
}));
