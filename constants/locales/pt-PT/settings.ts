import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { plan: 'O seu plano', app: 'Aplicação', data: 'Os seus dados' },
  editQuestionnaire: 'Editar questionário',
  seePlan: 'Ver o seu plano',
  language: { title: 'Idioma', en: 'English', 'pt-PT': 'Português (Portugal)' },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    systemDescription: 'Segue o seu dispositivo',
    light: 'Claro',
    dark: 'Escuro',
  },
  figure: {
    title: 'Figura',
    message: 'Escolha quem lhe mostra os movimentos.',
    medium: 'Cabelo apanhado',
    full: 'Cabelo aos caracóis',
    senior: 'Cabelo grisalho',
  },
  showStreak: 'Mostrar semanas seguidas',
  export: {
    title: 'Exportar os meus dados',
    description: 'Todos os registos, num ficheiro JSON',
    pending: 'A preparar o ficheiro…',
    fileName: 'brando-dados',
  },
  aboutDescription: 'Segurança, privacidade e licenças',
  footer: 'Sem anúncios. Sem rastreio.\nUm guia geral de exercício, não um dispositivo médico.',
};
