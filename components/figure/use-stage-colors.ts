import { useTheme } from '@/hooks/use-theme';

export type StageTone = 'default' | 'rest';
type StageColors = { background: string; circle: string; floor: string };

export function useStageColors(tone: StageTone): StageColors {
  const { colors } = useTheme();
  return tone === 'rest'
    ? { background: colors.surfaceSubtle, circle: colors.border, floor: colors.border }
    : {
        background: colors.figureBackground,
        circle: colors.figureCircle,
        floor: colors.figureFloor,
      };
}
