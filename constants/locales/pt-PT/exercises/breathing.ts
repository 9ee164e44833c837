import type { breathingExercises as english } from '../../en/exercises/breathing';

export const breathingExercises: typeof english = {
  'belly-breathing': {
    name: 'Respiração abdominal',
    keywords: 'diafragma barriga relaxar',
    setup: 'Encoste-se, com as mãos no colo.',
    steps: [
      'Sente-se com as costas apoiadas e as mãos no colo.',
      'Inspire pelo nariz e deixe a barriga subir.',
      'Expire com suavidade e deixe-a descer.',
      'Mantenha os ombros soltos e respire sem exagerar.',
    ],
    breathing:
      'Inspire pelo nariz enquanto a barriga sobe e expire enquanto desce. Não sustenha a respiração.',
    inhale: 'e deixe a barriga subir.',
    exhale: 'e deixe a barriga descer.',
    steady: 'e deixe os ombros descansar.',
    mistakes: [
      'Respirar muito fundo, o que pode causar tonturas.',
      'Levantar os ombros ou a parte de cima do peito.',
    ],
    easier: 'Faça respirações mais curtas, ao seu ritmo.',
  },
  'rib-breathing': {
    name: 'Respiração costal',
    keywords: 'costelas peito relaxar',
    setup: 'Sente-se com os braços em repouso.',
    steps: [
      'Sente-se confortavelmente, com os braços em repouso e os ombros baixos.',
      'Inspire e deixe as costelas de baixo abrir para os lados.',
      'Expire e sinta-as voltar ao lugar.',
    ],
    breathing:
      'Inspire pelo nariz enquanto as costelas abrem e expire enquanto fecham. Respire sem ruído.',
    inhale: 'e deixe as costelas abrir.',
    exhale: 'e deixe as costelas fechar.',
    steady: 'e mantenha os ombros baixos.',
    mistakes: [
      'Levantar os ombros ao inspirar.',
      'Forçar a respiração para abrir mais as costelas.',
    ],
    easier: 'Deixe as costelas abrir só até meio.',
  },
  'pursed-lip-breathing': {
    name: 'Expiração lenta',
    keywords: 'lábios franzidos relaxar',
    setup: 'Encoste-se e relaxe o maxilar.',
    steps: [
      'Encoste-se e relaxe o pescoço, os ombros e o maxilar.',
      'Inspire pelo nariz durante cerca de 2 segundos.',
      'Arredonde os lábios, como para arrefecer uma bebida quente.',
      'Deixe o ar sair devagar durante cerca de 4 segundos.',
    ],
    breathing:
      'Inspire pelo nariz e expire pelos lábios arredondados durante o dobro do tempo, sem pausas.',
    inhale: 'com suavidade, pelo nariz.',
    exhale: 'devagar, pelos lábios arredondados.',
    steady: 'e relaxe o maxilar.',
    mistakes: [
      'Soprar com força ou espremer o ar até ao fim.',
      'Suster a respiração antes de expirar.',
    ],
    easier: 'Expire durante o mesmo tempo que inspira.',
  },
};
