import Armchair from 'lucide-react-native/icons/armchair';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getExercise } from '@/lib/catalog/exercises';
import { GET_READY_SEC } from '@/lib/plan/duration';
import type { PlayerView } from '@/lib/player/player-view';

import { BreathInstruction } from './breath-instruction';
import { Instruction } from './instruction';

type Props = { view: PlayerView; isRunning: boolean };

const MOVE_ICONS = {
  toFloor: ArrowDownToLine,
  toChair: ArrowUpFromLine,
  switchSides: ArrowLeftRight,
};

export function PhaseInstruction({ view, isRunning }: Props): ReactElement {
  const { t } = useTranslation(['player', 'exercises']);
  const { phase, exerciseId, remainingSec } = view;
  if (phase === 'work' || phase === 'rest') {
    return <BreathInstruction view={view} isRunning={isRunning} />;
  }
  // A floor transfer ends with the usual time to get ready.
  if (phase === 'switchSides' || (phase !== 'getReady' && remainingSec > GET_READY_SEC)) {
    return (
      <Instruction
        icon={MOVE_ICONS[phase]}
        heading={t(`phases.${phase}`)}
        detail={t(`instructions.${phase}`)}
      />
    );
  }
  return (
    <Instruction
      icon={getExercise(exerciseId).position === 'seated' ? Armchair : PersonStanding}
      heading={t('phases.getReady')}
      detail={t(`exercises:${exerciseId}.setup`)}
    />
  );
}
