import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/design-tokens';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { ExerciseId } from '@/lib/catalog/types';

type Props = { exerciseId: ExerciseId; easier: boolean };

/** Fills its parent, which starts under the status bar. */
export function ExerciseDemonstration({ exerciseId, easier }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const [isPlaying, setIsPlaying] = useState(true);
  return (
    <>
      <FigureViewport
        showGuides
        exerciseId={exerciseId}
        easier={easier}
        loop={isPlaying ? 'playing' : 'paused'}
        insetTop={insets.top + SPACING.xs}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.controls, { marginTop: insets.top, marginLeft: insets.left }]}>
        <IconButton
          icon={ChevronLeft}
          label={t('common:back')}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          iconFilled
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'detail.pause' : 'detail.play')}
          onPress={() => setIsPlaying(!isPlaying)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
