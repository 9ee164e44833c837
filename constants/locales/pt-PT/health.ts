import type { health as english } from '../en/health';

export const health: typeof english = {
  title: 'Guardar na aplicação de saúde',
  needsAccess: 'Falta autorizar neste dispositivo',
  denied: {
    title: 'Sem acesso aos dados de saúde',
    appleHealth: {
      body: 'Os seus treinos continuam guardados no Brando. Para os copiar, abra a aplicação Saúde e toque na sua fotografia, em Aplicações e em Brando.',
      action: 'Abrir Saúde',
    },
    healthConnect: {
      body: 'Os seus treinos continuam guardados no Brando. Para os copiar, abra a Saúde Connect e toque em Autorizações de apps e em Brando.',
      action: 'Abrir Saúde Connect',
    },
  },
  installRequired: {
    title: 'Precisa da Saúde Connect',
    body: 'Instale ou atualize a Saúde Connect e volte aqui. O Brando apenas acrescenta os seus treinos e não lê nada.',
    action: 'Obter Saúde Connect',
  },
  unavailable: {
    title: 'Este dispositivo não tem aplicação de saúde',
    body: 'Os seus treinos continuam guardados no Brando e pode vê-los em Progresso.',
  },
};
