/** Text alternatives of the exercise animations. */
export const figure = {
  'belly-breathing': {
    standard:
      'A person sits back in a chair. The belly rises with each breath in and falls with each breath out.',
    easier:
      'A person sits back in a chair and takes small breaths. The belly rises and falls a little.',
  },
  'rib-breathing': {
    standard:
      'A seated person breathes with the shoulders down. The lower ribs widen sideways, then narrow.',
    easier: 'A seated person breathes lightly. The lower ribs widen a little, then narrow.',
  },
  'pursed-lip-breathing': {
    standard:
      'A seated person breathes in through the nose, then out through pursed lips for twice as long.',
    easier:
      'A seated person breathes in through the nose, then out through pursed lips for the same time.',
  },
  'smile-and-brow-lifts': {
    standard:
      'With the head still, a person lifts the eyebrows, relaxes, smiles with closed lips and relaxes again.',
    easier: 'With the head still, a person lifts the eyebrows and relaxes.',
  },
  'finger-fans': {
    standard: 'Forearms rest on the thighs, palms up. The fingers spread wide, then curl loosely.',
    easier: 'Forearms rest on the thighs, palms up. The fingers open and curl halfway.',
  },
  'toe-lifts': {
    standard: 'Both feet stay flat on the floor while only the toes lift and lower.',
    easier: 'Both feet stay flat on the floor while the toes lift halfway and lower.',
  },
  'neck-turns': {
    standard:
      'With the chin level, a seated person turns the head halfway to one shoulder and back, then to the other.',
    easier: 'With the chin level, a seated person turns the head a little to each side.',
  },
  'shoulder-rolls': {
    standard:
      'With the arms hanging loose, a seated person circles both shoulders up, back and down.',
    easier: 'A seated person moves both shoulders up, back and down in small circles.',
  },
  'chest-opener': {
    standard:
      'A seated person opens both arms low and wide, palms forward, lifts the chest, pauses and returns.',
    easier:
      'A seated person opens both arms halfway, low and with palms forward, and returns without a pause.',
  },
  'seated-row': {
    standard:
      'A seated person reaches both hands forward at chest height, then draws the elbows back.',
    easier:
      'A seated person reaches both hands a little forward at waist height, then draws the elbows back.',
  },
  'overhead-reach': {
    standard:
      'A seated person reaches one hand from the shoulder towards the ceiling and lowers it, then the other.',
    easier:
      'A seated person raises one hand from the shoulder to eye level and lowers it, then the other.',
  },
  'elbow-bends': {
    standard:
      'A seated person brings one open hand from the thigh towards the shoulder and lowers it, then the other.',
    easier:
      'A seated person bends one elbow halfway and lowers the hand to the thigh, then the other.',
  },
  'wrist-bends': {
    standard:
      'Forearms rest on the thighs with the hands past the knees. The hands lift and lower from the wrists.',
    easier:
      'Forearms rest on the thighs with the hands past the knees. The hands lift and lower a little.',
  },
  'sit-tall': {
    standard: 'A seated person lifts the chest and lengthens the back, pauses and relaxes.',
    easier: 'Leaning on the backrest, a person lifts the chest and relaxes without a pause.',
  },
  'seated-cat-cow': {
    standard:
      'With hands on the thighs, a seated person rounds the back, then rolls forward into a small arch.',
    easier: 'With hands on the thighs, a seated person rounds and arches the back a little.',
  },
  'seated-twist': {
    standard:
      'With the hips still, a seated person turns the chest and head to one side and back, then to the other.',
    easier: 'With the hips still, a seated person turns the chest and head a little to each side.',
  },
  'seated-weight-shifts': {
    standard:
      'With the feet wide and the back long, a seated person leans to one side and back, then to the other.',
    easier: 'With the feet wide and the back long, a seated person leans slightly to each side.',
  },
  'seated-march': {
    standard:
      'Leaning on the backrest, a person lifts one foot and sets it down softly, then the other.',
    easier: 'Leaning on the backrest, a person lifts one foot just off the floor, then the other.',
  },
  'seated-knee-openers': {
    standard: 'With both feet flat, a seated person moves the knees apart, then back to hip width.',
    easier: 'With both feet flat, a seated person moves the knees a little apart and back.',
  },
  'seated-knee-extensions': {
    standard:
      'A seated person straightens one knee without locking it and lowers the foot slowly, then the other.',
    easier:
      'A seated person straightens one knee halfway and lowers the foot slowly, then the other.',
  },
  'seated-heel-toe-rocks': {
    standard: 'A seated person lifts and lowers both heels, then the fronts of both feet.',
    easier: 'A seated person lifts both heels a little, then the fronts of both feet.',
  },
  'seated-hamstring-stretch': {
    standard:
      'With one leg forward on its heel, a seated person leans from the hips with a long back, pauses and returns.',
    easier:
      'With one leg forward and its knee slightly bent, a seated person leans a little from the hips, pauses and returns.',
  },
  'sit-to-stand': {
    standard: 'On a chair against a wall, a person leans forward, stands up and sits down slowly.',
    easier:
      'On a chair against a wall, a person leans forward, presses the feet down and sits back without standing.',
  },
  'standing-heel-raises': {
    standard: 'Holding a chair back, a person rises onto the balls of both feet and lowers slowly.',
    easier: 'Holding a chair back, a person lifts both heels just off the floor and lowers them.',
  },
  'side-steps': {
    standard:
      'Holding a chair back, a person steps sideways and brings the other foot in, then steps back the other way.',
    easier:
      'Holding a chair back, a person shifts the weight from side to side with both feet planted.',
  },
  'side-leg-raises': {
    standard:
      'Holding a chair back and staying upright, a person lifts one straight leg sideways and lowers it.',
    easier:
      'Holding a chair back, a person slides the toes of one foot out along the floor and back.',
  },
  'tandem-stand': {
    standard:
      'With one hand on a chair, a person places one foot directly ahead of the other, stays there and steps back.',
    easier:
      'With one hand on a chair, a person places one foot half a length ahead, stays there and steps back.',
  },
  'wall-push-ups': {
    standard:
      'With palms on a wall and the body straight, a person bends the elbows, then presses away.',
    easier:
      'Standing close to a wall with palms on it, a person bends the elbows halfway, then presses away.',
  },
  'lying-breathing': {
    standard:
      'A person rests on a mat with knees bent and hands on the belly, which rises and falls.',
    easier: 'A person rests on a mat with knees bent and takes small breaths.',
  },
  'lying-pelvic-tilts': {
    standard:
      'Lying on a mat with knees bent, a person tilts the pelvis until the lower back meets the mat, then releases.',
    easier: 'Lying on a mat with knees bent, a person tilts the pelvis a little, then releases.',
  },
  'lying-heel-slides': {
    standard:
      'Lying on a mat with knees bent, a person slides one heel away and back, then the other.',
    easier:
      'Lying on a mat with knees bent, a person slides one heel halfway out and back, then the other.',
  },
  bridge: {
    standard:
      'Lying on a mat with knees bent, a person lifts the hips with a straight back and lowers them.',
    easier:
      'Lying on a mat with knees bent, a person lifts the hips just off the mat and lowers them.',
  },
  clamshell: {
    standard:
      'Lying on one side with knees bent and feet together, a person lifts the top knee and lowers it.',
    easier:
      'Lying on one side with knees bent and feet together, a person lifts the top knee halfway and lowers it.',
  },
  'bird-dog': {
    standard:
      'On hands and knees, a person reaches one arm forward and the opposite leg back, returns and changes sides.',
    easier:
      'On hands and knees, a person keeps both hands down and slides one foot back along the mat, then the other.',
  },
};
