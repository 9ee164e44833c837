import type { summary as english } from '../en/summary';

export const summary: typeof english = {
  title: 'Muito bem',
  endedEarlyTitle: 'Cada minuto conta',
  leaveUnsaved: 'Sair sem guardar as respostas',
  missingTitle: 'Este treino já não existe',
  missingMessage: 'Foi eliminado noutro dispositivo.',
};
