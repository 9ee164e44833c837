import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Lembretes',
  remindMe: 'Receber lembretes',
  days: 'Dias',
  noDays: 'Escolha pelo menos um dia ou desative os lembretes.',
  time: 'Hora',
  change: 'Alterar',
  changeTime: 'Alterar a hora, {{time}}',
  timeTitle: 'Hora do lembrete',
  everyDay: 'todos os dias',
  next: {
    sentence: 'Próximo lembrete: {{day}}, por volta das {{time}}.',
    off: 'Os lembretes estão desativados.',
    today: 'hoje',
    tomorrow: 'amanhã',
    paused: 'Não há lembretes enquanto o seu plano estiver em pausa. Voltam quando o retomar.',
    blocked: 'Os lembretes começam assim que permitir as notificações.',
    failed: 'O próximo lembrete ainda não está agendado.',
  },
  row: {
    off: 'Desativados',
    paused: 'Em pausa',
    planDaysChanged: 'Os dias do seu plano mudaram',
  },
  problems: {
    undetermined: {
      title: 'As notificações precisam da sua autorização',
      body: 'Permita-as neste dispositivo para receber os seus lembretes.',
    },
    denied: {
      title: 'As notificações estão desativadas',
      body: 'Permita-as nas definições do telemóvel para receber os seus lembretes.',
    },
    channelBlocked: {
      title: 'As notificações de lembretes estão desativadas',
      body: 'Nas definições do telemóvel, abra Notificações e ative Lembretes.',
    },
    failed: {
      title: 'Não foi possível agendar os lembretes',
      body: 'As suas escolhas estão guardadas. O Brando tenta de novo sempre que o abrir.',
    },
  },
  allow: 'Permitir notificações',
  provisional: {
    title: 'Os lembretes chegam em silêncio',
    body: 'Vão diretamente para a central de notificações. Pode ativar o som e as faixas nas definições do telemóvel.',
  },
  planDays: {
    title: 'O seu plano tem novos dias',
    body: 'Os dias de treino são agora {{days}}.',
    follow: 'Usar estes dias',
    keep: 'Manter os meus dias',
  },
  unsaved: 'Os seus lembretes ficam como estavam até guardar.',
  saved: 'As suas escolhas estão guardadas.',
  offer: {
    title: 'Quer receber lembretes?',
    body: 'Uma notificação discreta nos seus dias de treino: {{days}}. Pode alterar nas Definições.',
  },
  snoozed: {
    title: 'Sem pressa',
    body: 'Vai receber outro lembrete por volta das {{time}}.',
    confirm: 'OK',
  },
  notification: {
    title: 'Um momento para si',
    body: 'Se hoje for um bom dia, mexa-se com calma durante uns minutos. Também pode descansar.',
  },
  labels: {
    channels: { reminder: 'Lembretes', transition: 'Orientação do treino' },
    actions: {
      start: 'Começar',
      startLowEnergy: 'Pouca energia',
      snooze: 'Daqui a uma hora',
    },
  },
};
