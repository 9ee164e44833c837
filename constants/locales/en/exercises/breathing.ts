export const breathingExercises = {
  'belly-breathing': {
    name: 'Belly breathing',
    keywords: 'diaphragm abdominal stomach relax',
    setup: 'Sit back, with your hands in your lap.',
    steps: [
      'Sit with your back supported and your hands in your lap.',
      'Breathe in through your nose and let your belly rise.',
      'Breathe out gently and let it fall.',
      'Keep your shoulders loose and each breath a normal size.',
    ],
    breathing: 'In through your nose as your belly rises, out as it falls. Don’t hold your breath.',
    inhale: 'and let your belly rise.',
    exhale: 'and let your belly fall.',
    steady: 'and let your shoulders rest.',
    mistakes: [
      'Taking very big breaths, which can make you dizzy.',
      'Lifting your shoulders or upper chest.',
    ],
    easier: 'Take smaller breaths, at your own pace.',
  },
  'rib-breathing': {
    name: 'Side-rib breathing',
    keywords: 'ribs chest relax',
    setup: 'Sit comfortably, with your arms resting.',
    steps: [
      'Sit comfortably, with your arms resting and your shoulders down.',
      'Breathe in and let your lower ribs widen to the sides.',
      'Breathe out and feel them draw back in.',
    ],
    breathing:
      'In through your nose as your ribs widen, out as they narrow. Keep each breath quiet.',
    inhale: 'and let your ribs widen.',
    exhale: 'and let your ribs settle.',
    steady: 'and keep your shoulders down.',
    mistakes: [
      'Raising your shoulders as you breathe in.',
      'Forcing the breath to make your ribs move further.',
    ],
    easier: 'Let your ribs move only half as much.',
  },
  'pursed-lip-breathing': {
    name: 'Slow breath out',
    keywords: 'pursed lips relax',
    setup: 'Sit back and let your jaw relax.',
    steps: [
      'Sit back and relax your neck, shoulders and jaw.',
      'Breathe in through your nose for about 2 seconds.',
      'Round your lips, as if to cool a hot drink.',
      'Let the air out slowly for about 4 seconds.',
    ],
    breathing:
      'In through your nose, then out through rounded lips for twice as long, with no pause in between.',
    inhale: 'gently, through your nose.',
    exhale: 'slowly, through rounded lips.',
    steady: 'and let your jaw relax.',
    mistakes: [
      'Blowing hard, or squeezing out the last of the air.',
      'Holding your breath before you breathe out.',
    ],
    easier: 'Make the breath out only as long as the breath in.',
  },
};
