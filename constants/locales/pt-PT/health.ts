import type { health as english } from '../en/health';

export const health: typeof english = {
  title: 'Guardar na aplicação de saúde',
  needsAccess: 'Precisa da sua autorização neste dispositivo',
  denied: {
    title: 'Sem acesso aos dados de saúde',
    appleHealth: {
      body: 'Os seus treinos continuam guardados no Brando. Para os copiar para a aplicação Saúde, abra-a e toque na sua fotografia, depois em Aplicações e em Brando.',
      action: 'Abrir Saúde',
    },
    healthConnect: {
      body: 'Os seus treinos continuam guardados no Brando. Para os copiar para a Saúde Connect, abra-a e toque em Autorizações de apps e depois em Brando.',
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
