import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'Sobre o Brando',
  tagline: 'Exercício suave em casa, ao seu ritmo.',
  version: 'Versão {{version}}',
  disclaimer: {
    title: 'Não é um dispositivo médico',
    paragraphs: [
      'O Brando é um guia geral de exercício. Não dá conselhos médicos nem substitui a sua equipa de saúde.',
      'Fale com um profissional de saúde antes de começar e sempre que a sua saúde mudar.',
    ],
  },
  privacy: {
    title: 'Política de privacidade',
    highlights: {
      noTracking: 'Sem anúncios, rastreio ou venda de dados',
      ownerOnly: 'Nenhum outro utilizador vê as suas respostas',
      deletable: 'Exporte ou elimine tudo quando quiser',
    },
    sections: [
      {
        title: 'O que é guardado',
        paragraphs: [
          'A sua conta: o endereço de e-mail, uma forma codificada e irreversível da palavra-passe, se a definir, e quando cada dispositivo iniciou sessão.',
          'As suas respostas de saúde: condições, articulações com dor, energia e o resto do questionário.',
          'A sua atividade: planos, treinos, esforço, notas, como se sentiu, conquistas, lembretes e definições.',
        ],
      },
      {
        title: 'Para que serve',
        paragraphs: [
          'Para criar e ajustar o seu plano, mostrar o seu progresso e manter os seus dispositivos sincronizados. O plano é calculado no seu dispositivo.',
          'O seu endereço serve apenas para códigos e links de início de sessão, e para um aviso quando a palavra-passe muda.',
        ],
      },
      {
        title: 'Onde fica guardado',
        paragraphs: [
          'No seu dispositivo, fora das cópias de segurança, e no servidor do Brando, ao qual a aplicação acede por uma ligação cifrada. A aplicação não contacta outros servidores.',
          'O servidor só entrega os seus registos a dispositivos com sessão iniciada na sua conta. Não são cifrados de ponta a ponta, pelo que quem gere o servidor tem acesso técnico a eles. O serviço que entrega os e-mails vê o seu endereço e essas mensagens.',
          'Os registos técnicos do servidor não contêm endereços nem os seus dados. Para limitar as tentativas de início de sessão, o servidor guarda uma forma codificada dos seus endereços de e-mail e de rede durante cerca de um dia.',
        ],
      },
      {
        title: 'O que sai da aplicação',
        paragraphs: [
          'Se ativar a opção de guardar na aplicação de saúde, o tipo, o início e o fim de cada treino são adicionados à Saúde da Apple ou à Saúde Connect. Nada é lido de lá.',
          'O widget mostra o nome e a duração de um treino a quem vir o seu ecrã. Nem o widget nem os lembretes mostram as suas respostas de saúde.',
          'Os resumos e as exportações são criados no seu dispositivo e só vão para onde os enviar.',
        ],
      },
      {
        title: 'Durante quanto tempo',
        paragraphs: [
          'Os dados ficam guardados até os eliminar. Eliminar a conta remove-a de imediato do servidor, com todos os registos, e de cada dispositivo quando este voltar a ter ligação. Fica apenas um código sem o seu nome, para que esses dispositivos saibam que devem apagar os dados.',
          'As cópias de segurança do servidor mantêm os dados até expirarem. Os treinos já guardados na aplicação de saúde continuam lá até os eliminar nessa aplicação.',
          'Um pedido de criação de conta que não seja confirmado é removido ao fim de 30 dias.',
        ],
      },
      {
        title: 'As suas escolhas',
        paragraphs: [
          'Nas Definições pode alterar as suas respostas, exportar todos os registos, terminar sessão ou eliminar a conta. Em Progresso pode editar ou eliminar qualquer registo.',
          'Pode também apresentar queixa à autoridade de proteção de dados. Em Portugal, é a CNPD.',
        ],
      },
    ],
  },
  licences: {
    title: 'Licenças',
    font: {
      title: 'Tipo de letra',
      text: 'Figtree, dos Figtree Project Authors, ao abrigo da SIL Open Font License 1.1.',
    },
    voices: {
      title: 'Vozes',
      text: 'A contagem falada é sintetizada: com o CMU Flite em inglês e com o eSpeak NG em português. A aplicação inclui apenas as gravações.',
    },
    software: {
      title: 'Software de código aberto',
      text: 'A aplicação usa estes pacotes. Toque num deles para ler a licença, em inglês.',
    },
  },
};
