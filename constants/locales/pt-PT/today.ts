import type { today as english } from '../en/today';

export const today: typeof english = {
  start: 'Começar treino',
  startLowEnergy: 'Começar com pouca energia',
  startInstead: 'Fazer este treino hoje',
  next: 'A seguir: {{day}}',
  tomorrow: 'amanhã',
  onWeekday: 'na {{day}}',
  onWeekendDay: 'no {{day}}',
  week: {
    today: 'hoje',
    done: 'treino feito',
    planned: 'treino planeado',
    rest: 'dia de descanso',
  },
  exercises: {
    open_one: 'Ver {{count}} exercício',
    open_other: 'Ver os {{count}} exercícios',
  },
  lowEnergy: {
    title: 'Dia de pouca energia',
    description: 'Mais leve e na cadeira',
    suggestions: {
      worse: 'Sugerido por se sentir pior',
      veryHard: 'Sugerido após um treino muito intenso',
      longPause: 'Sugerido após a sua pausa',
      consecutiveDay: 'Sugerido no segundo dia seguido',
    },
  },
  options: {
    sore: 'Dores hoje?',
    routine: 'Rotina de 2\u00a0min',
    pause: 'Pausar plano',
    soreCount_one: '{{count}} zona dorida',
    soreCount_other: '{{count}} zonas doridas',
    plan: 'O seu plano',
    wholePlan: 'Ver todo o plano',
  },
  rest: {
    title: 'Hoje é dia de descanso',
    firstTitle: 'O seu plano está pronto',
    first: 'Começa {{onDay}}.',
    upcoming: 'O treino {{index}} é {{onDay}}.',
    moved: 'O treino {{index}} passou para {{day}}.',
  },
  done: {
    title: 'Feito por hoje',
    body: 'O descanso também faz parte do plano. O próximo treino é {{onDay}}.',
  },
  paused: {
    title: 'Plano em pausa',
    body: 'Demore o tempo que precisar. Os lembretes param e as suas semanas seguidas mantêm-se. O treino {{index}} fica à sua espera.',
    resume: 'Retomar plano',
  },
  finished: {
    title: 'Plano concluído',
    body: 'Chegou ao fim, ao seu ritmo. Descanse o tempo que quiser e depois recomece.',
    sessions_one: 'treino',
    sessions_other: 'treinos',
    minutes_one: 'minuto',
    minutes_other: 'minutos',
    weeks_one: 'semana',
    weeks_other: 'semanas',
    newPlan: 'Criar um novo plano',
  },
  outdated: {
    title: 'Já não pode retomar este treino',
    message: 'O seu plano mudou entretanto. Ainda pode guardar o que fez.',
    shortMessage: 'Tinha acabado de o começar e o seu plano mudou entretanto.',
  },
  dismiss: 'Dispensar',
  checkIn: {
    question: 'Como se tem sentido desde o último treino?',
    earlierQuestion: 'Como se tem sentido desde o treino de {{day}}?',
    better: 'Melhor',
    same: 'Igual',
    worse: 'Pior',
    answered: 'Respondeu «{{answer}}»',
    change: 'Alterar a minha resposta',
  },
  worse: {
    title: 'Vamos com calma',
    body: 'Descansar é uma boa escolha e o seu plano espera por si. Se continuar a sentir-se pior, fale com um profissional de saúde.',
    rest: 'Descansar hoje',
    lowEnergy: 'Treinar com pouca energia',
    keep: 'Manter o meu treino',
  },
  pauseSuggestion: {
    pause: 'Pausar o meu plano',
    title: 'Que tal fazer uma pausa?',
    body: 'Sentiu-se pior duas vezes seguidas. O plano pode esperar enquanto fala com um profissional de saúde.',
  },
  change: {
    accept: 'OK',
    undo: 'Anular',
    undoLabel: 'Anular e mudar para {{minutes}} minutos',
    titles: {
      worse: 'Um ritmo mais suave',
      veryHard: 'Um ritmo mais suave',
      longPause: 'Recomeçar com calma',
      heldAfterReduction: 'A mesma duração, por agora',
      heldAfterDemand: 'A mesma duração, por agora',
      accepted: 'Mais um minuto',
    },
    reasons: {
      worse: 'Como se sentiu pior, o treino completo passa a durar {{minutes}} minutos.',
      veryHard:
        'O último treino foi muito intenso, por isso o treino completo passa a durar {{minutes}} minutos.',
      longPause: 'Depois da pausa, o treino completo passa a durar {{minutes}} minutos.',
      heldAfterReduction:
        'Esta semana os treinos ficam nos {{minutes}} minutos, para lhe dar tempo após uns dias mais difíceis.',
      heldAfterDemand:
        'Esta semana os treinos ficam nos {{minutes}} minutos, porque os últimos custaram mais.',
      accepted: 'Os treinos passam a durar {{minutes}} minutos, como escolheu.',
    },
  },
  offer: {
    title: 'Mais um minuto?',
    body: 'Oito treinos de {{minutes}} minutos correram bem. Ficar assim é igualmente bom.',
    keep: 'Manter como está',
    accept: 'Experimentar {{minutes}} minutos',
  },
  sore: {
    body: 'Escolha as articulações a poupar, só por hoje.',
    alwaysLeftOut: 'O seu plano já poupa: {{joints}}.',
    restored: 'Restariam poucos exercícios, por isso hoje o treino volta a incluir: {{exercises}}.',
  },
};
