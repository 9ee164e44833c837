import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { RADII } from '@/constants/design-tokens';
import type { SessionContent } from '@/lib/plan/duration';

import { LowEnergyFade } from './low-energy-fade';
import { SessionHero } from './session-hero';
import { ThumbnailRow } from './thumbnail-row';

type Props = {
  caption?: string;
  content: SessionContent;
  lowEnergy: boolean;
  compact: boolean;
  /** Without it, the thumbnails are left out, because the screen lists the exercises itself. */
  onOpenExercises?: () => void;
};

export function SessionCard({
  caption,
  content,
  lowEnergy,
  compact,
  onOpenExercises,
}: Props): ReactElement {
  return (
    <Card flush style={styles.card}>
      <LowEnergyTheme enabled={lowEnergy}>
        <SessionHero caption={caption} content={content} compact={compact} />
      </LowEnergyTheme>
      {onOpenExercises && (
        <LowEnergyFade enabled={lowEnergy}>
          {() => <ThumbnailRow items={content.items} onPress={onOpenExercises} />}
        </LowEnergyFade>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.primaryCard },
});
