import { JOINTS } from '@/lib/catalog/types';
import { listPlanEffects } from '@/lib/questionnaire/plan-effects';
import type { Questionnaire } from '@/lib/records';
import { createQuestionnaire } from '@/test/fixtures';

const listEffects = (answers: Partial<Questionnaire>) =>
  listPlanEffects(createQuestionnaire(answers), 'en').map(({ cause, effect, details = [] }) => [
    cause,
    [effect, ...details].join('\n'),
  ]);

test.each<[Partial<Questionnaire>, string, string]>([
  [{}, 'Your usual energy: moderate', 'Gentle steps, up to 17 minutes'],
  [{ energy: 1 }, 'Your usual energy: very low', 'Smaller steps, up to 13 minutes'],
  [
    { fixedDuration: true },
    'You keep sessions the same length',
    '10 minutes until you choose more',
  ],
  [
    { painfulJoints: ['knees', 'neck'] },
    'Painful joints: neck and knees',
    'No exercises that load them\nThat includes every standing exercise',
  ],
  [{ painfulJoints: ['neck'] }, 'Painful joints: neck', 'No exercises that load them'],
  [
    { painfulJoints: ['knees'], standing: 'seated' },
    'Painful joints: knees',
    'No exercises that load them',
  ],
  [{ canUseFloor: false }, 'Getting to the floor is hard', 'No floor exercises'],
  [{ hasMat: false }, 'You have no mat', 'No floor exercises'],
  [{ standing: 'short' }, 'You stand for short spells', 'Up to 2 standing exercises'],
  [{ standing: 'seated' }, 'You chose seated only', 'Every exercise is on a chair'],
  [{ excludedExerciseIds: ['bridge'] }, 'You left out', 'Bridge'],
  [
    { otherCondition: 'Migraine' },
    'Migraine',
    'This changes no exercise\nAsk your care team what suits you',
  ],
  [
    { conditions: ['osteoporosis'] },
    'Osteoporosis',
    'No rounding of the back or twists\nMore strength and balance',
  ],
  [
    { conditions: ['arthritis'], painfulJoints: ['wrists'] },
    'Arthritis',
    'No finger exercises\nMore mobility and strength',
  ],
  [
    { delayedSymptoms: 'yes' },
    'Small efforts make you worse later',
    'No standing exercises or overhead reaches\nOnly the lightest movements\nMore breathing and mobility',
  ],
])('%j is explained by "%s"', (answers, cause, effect) => {
  expect(listEffects(answers)[0]).toEqual([cause, effect]);
});

test('standing exercises are not promised when other answers exclude them all', () => {
  expect(listEffects({ standing: 'short', painfulJoints: ['knees'] }).flat()).not.toContain(
    'Up to 2 standing exercises',
  );
});

test('a preferred category without an eligible exercise is not promised', () => {
  expect(listEffects({ conditions: ['ms'], painfulJoints: [...JOINTS] })[0]).toEqual([
    'Multiple sclerosis',
    'No standing on one leg',
  ]);
});
