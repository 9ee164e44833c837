import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  titles: {
    easyMobility: 'Mobilidade suave',
    legsAndFeet: 'Pernas e pés',
    upperBody: 'Braços e ombros',
    onTheMat: 'No tapete',
    steadyRhythm: 'Ritmo tranquilo',
    backAndPosture: 'Costas e postura',
    gentleStrength: 'Força suave',
    breatheAndUnwind: 'Respirar e relaxar',
    steadyBalance: 'Equilíbrio com calma',
    calmAndSteady: 'Com calma',
    gentleMix: 'Movimento suave',
    twoMinuteRoutine: 'Rotina de dois minutos',
  },
  conditionTips: {
    'me-cfs': 'Pare enquanto ainda é fácil. Os sintomas podem surgir dois dias depois.',
    'long-covid': 'Avalie o treino pelos dois dias seguintes. Nunca force.',
    pots: 'Levante-se por etapas. Se sentir que vai desmaiar, deite-se.',
    fibromyalgia: 'Nos dias bons, mantenha o ritmo suave do costume.',
    arthritis: 'Poupe as articulações que hoje estejam quentes ou inchadas.',
    lupus: 'Numa crise, poupe as articulações inflamadas e fale com a sua equipa de saúde.',
    ms: 'Mantenha a divisão fresca e a cadeira ao seu alcance.',
    parkinsons: 'Escolha uma hora em que a medicação esteja a fazer efeito.',
    osteoporosis: 'Dobre-se pelas ancas e mantenha as costas direitas.',
    hypermobility:
      'Não vá ao limite do movimento. Não estique por completo os joelhos nem os cotovelos.',
    postpartum: 'Fale primeiro com a sua equipa de saúde, sobretudo após uma cesariana.',
  },
};
