import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STEP_ICONS } from '@/components/questionnaire/step-icons';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { listPlanEffects } from '@/lib/questionnaire/plan-effects';
import type { Questionnaire } from '@/lib/records';

const SOURCE_ICONS = { ...STEP_ICONS, leftOut: CircleMinus };

type Props = { answers: Questionnaire };

export function MadeForYou({ answers }: Props): ReactElement {
  const { t } = useTranslation('preview');
  const { locale } = usePreferences();
  const { isLargeText } = useLayout();
  return (
    <Card tinted>
      <Text role="heading" variant="heading">
        {t('madeForYou')}
      </Text>
      {listPlanEffects(answers, locale).map(({ source, cause, effect, details }, index) => (
        <View accessible key={index} style={styles.row}>
          {!isLargeText && <IconTile icon={SOURCE_ICONS[source]} tone="surface" />}
          <View style={styles.texts}>
            <Text variant="footnote">{cause}</Text>
            <Text variant="label">{effect}</Text>
            {details?.map((detail) => (
              <Text key={detail} variant="footnote" color="textBody">
                {detail}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});
