import type { progress as english } from '../en/progress';

export const progress: typeof english = {
  totals: {
    sessions_one: 'treino',
    sessions_other: 'treinos',
    minutes_one: 'minuto',
    minutes_other: 'minutos',
    streak_one: 'semana seguida',
    streak_other: 'semanas seguidas',
  },
  chart: {
    title: 'Minutos por semana',
    thisWeek: 'Esta semana',
    thisWeekShort: 'Atual',
    weekOf: 'Semana de {{date}}',
    lowEnergyPart: '{{minutes}} com pouca energia',
  },
  empty: {
    title: 'O seu primeiro treino vai aparecer aqui',
    message: 'Mesmo poucos minutos contam.',
    action: 'Ver o treino de hoje',
  },
  achievements: {
    title: 'Conquistas',
    count: '{{unlocked}} de {{total}}',
    new: 'Nova conquista',
    reached: 'Alcançada',
    reachedOn: 'Alcançada a {{date}}',
    notReached: 'Ainda por alcançar',
    'first-session': {
      title: '1.º treino',
      unlocked: 'Deu o primeiro passo.',
      locked: 'Aparece depois do seu primeiro treino, por mais curto que seja.',
    },
    'four-sessions-in-week': {
      title: '4 numa semana',
      unlocked: 'Couberam quatro treinos numa semana.',
      locked: 'Aparece se couberem quatro treinos numa semana. O descanso é igualmente importante.',
    },
    '100-minutes': {
      title: '100 minutos',
      unlocked: 'Pouco a pouco, tudo se soma.',
      locked: 'Aparece aos 100 minutos no total. Todo o movimento feito aqui conta.',
    },
    '10-sessions': {
      title: '10 treinos',
      unlocked: 'Dez vezes em que reservou tempo para si.',
      locked: 'Aparece ao fim de dez treinos, a qualquer ritmo.',
    },
    'half-plan': {
      title: 'Meio plano',
      unlocked: 'Catorze treinos, ao seu ritmo.',
      locked: 'Aparece depois do treino 14 de um plano.',
    },
    'plan-complete': {
      title: 'Plano concluído',
      unlocked: 'Os 28 treinos, no seu tempo.',
      locked: 'Aparece depois do último treino de um plano, demore o que demorar.',
    },
  },
  history: {
    title: 'Histórico',
    session: 'Treino {{index}}',
    showEarlier: 'Ver registos anteriores',
  },
  effort: {
    question: 'Quanto esforço exigiu?',
    optional: 'Opcional',
    levels: {
      level1: 'Muito leve',
      level2: 'Leve',
      level3: 'Moderado',
      level4: 'Intenso',
      level5: 'Muito intenso',
    },
  },
  note: {
    label: 'Nota',
    placeholder: 'Algo que queira recordar',
    tooLong: 'Encurte a nota para {{limit}} caracteres ou menos.',
  },
};
