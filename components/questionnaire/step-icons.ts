import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { IconGlyph } from '@/components/ui/icon';
import type { Step } from '@/lib/questionnaire/steps';

export const STEP_ICONS: Record<Step, IconGlyph> = {
  conditions: HeartPulse,
  canUseFloor: ArrowUpFromLine,
  painfulJoints: ShieldCheck,
  hasMat: RectangleHorizontal,
  standing: Armchair,
  weekdays: CalendarDays,
  energy: BatteryMedium,
  delayedSymptoms: Hourglass,
};
