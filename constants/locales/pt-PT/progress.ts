import type { progress as english } from '../en/progress';

export const progress: typeof english = {
  totals: {
    sessions_one: 'treino',
    sessions_other: 'treinos',
    minutes_one: 'minuto',
    minutes_other: 'minutos',
    rounds_one: 'ronda',
    rounds_other: 'rondas',
    lowEnergyDays_one: 'dia de pouca energia',
    lowEnergyDays_other: 'dias de pouca energia',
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

  detail: {
    started: 'início',
    exported: 'Guardado na aplicação de saúde',
    save: 'Guardar alterações',
    unsavedMessage: 'Alterou o esforço ou a nota.',
    deletedTitle: 'Este registo foi eliminado',
    deletedMessage: 'O resto do seu histórico está em Progresso.',
  },
  delete: {
    open: 'Eliminar este registo',
    title: 'Eliminar este registo?',
    message:
      'Os minutos saem dos seus totais, em todos os seus dispositivos. Não é possível anular esta ação.',
    reopensSession: 'O {{name}} volta ao seu plano.',
    healthCopyStays: 'A cópia na aplicação de saúde continua lá.',
    confirm: 'Eliminar',
    cancel: 'Manter',
  },
  share: {
    title: 'Partilhar um resumo',
    description: 'Uma página para uma consulta',
    introduction:
      'Uma página com os minutos por semana, o esforço, como se sentiu e os dias de pouca energia.',
    weeks_one: '{{count}} semana',
    weeks_other: '{{count}} semanas',
    extras: 'Incluir também',
    includesNotes: {
      label: 'As minhas notas',
      description: 'As mais recentes que couberem na página',
    },
    includesConditions: {
      label: 'As minhas condições de saúde',
      description: 'Como as indicou no questionário',
    },
    privacy: 'A página é criada neste dispositivo e só a recebe quem escolher.',
    action: 'Partilhar PDF',
  },
  document: {
    title: 'Resumo de exercício',
    fileName: 'brando-resumo',
    period: '{{first}} a {{last}}',
    week: 'Semana de',
    minutes: 'Minutos',
    sessions: 'Treinos',
    lowEnergyDays: 'Dias de pouca energia',
    meanEffort: 'Esforço médio',
    meanEffortTotal: 'esforço médio, 1 a 5',
    checkIns: 'Como se sentiu',
    answers: { better: 'Melhor', same: 'Igual', worse: 'Pior' },
    paused: 'pausa',
    legend:
      'Minutos em modo de pouca energia: na cadeira, mais devagar e com mais descanso. O esforço é autoavaliado, de 1 (muito leve) a 5 (muito intenso). «Como se sentiu» é a resposta dada um a três dias depois do treino. Os minutos incluem as rotinas de dois minutos.',
    conditions: 'Condições de saúde indicadas',
    noConditions: 'Nenhuma indicada',
    notes: 'Notas mais recentes',
    noteCount_one: '{{count}} escrita neste período',
    noteCount_other: '{{count}} escritas neste período',
    allTime_one: 'Desde o início: {{sessions}} treino, {{minutes}} min.',
    allTime_other: 'Desde o início: {{sessions}} treinos, {{minutes}} min.',
    disclaimer:
      'Registado em casa com o Brando, um guia geral de exercício e não um dispositivo médico.',
  },
};
