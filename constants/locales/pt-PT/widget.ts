import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  today: 'Hoje',
  todayWithDate: 'Hoje, {{date}}',
  restDay: 'Dia de descanso',
  doneToday: 'Feito por hoje',
  next: 'A seguir: {{day}}',
  noPlan: 'Abra a aplicação para criar o seu plano',
  paused: 'Plano em pausa.\nSem pressa.',
  finished: 'Plano concluído.\nRecomece quando quiser.',
  outdated: 'Abra a aplicação para ver o próximo treino',
};
