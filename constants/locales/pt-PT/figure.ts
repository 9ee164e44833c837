import type { figure as english } from '../en/figure';

export const figure: typeof english = {
  'belly-breathing': {
    standard: 'Uma pessoa encostada numa cadeira. A barriga sobe ao inspirar e desce ao expirar.',
    easier:
      'Uma pessoa encostada numa cadeira respira de forma leve. A barriga sobe e desce um pouco.',
  },
  'rib-breathing': {
    standard:
      'Uma pessoa sentada respira com os ombros em baixo. As costelas inferiores alargam para os lados e voltam.',
    easier:
      'Uma pessoa sentada respira de forma leve. As costelas inferiores alargam um pouco e voltam.',
  },
  'pursed-lip-breathing': {
    standard:
      'Uma pessoa sentada inspira pelo nariz e expira com os lábios franzidos durante o dobro do tempo.',
    easier:
      'Uma pessoa sentada inspira pelo nariz e expira com os lábios franzidos durante o mesmo tempo.',
  },
  'smile-and-brow-lifts': {
    standard:
      'Sem mexer a cabeça, uma pessoa ergue as sobrancelhas, relaxa, sorri de lábios fechados e volta a relaxar.',
    easier: 'Sem mexer a cabeça, uma pessoa ergue as sobrancelhas e relaxa.',
  },
  'finger-fans': {
    standard:
      'Os antebraços pousam nas coxas, com as palmas para cima. Os dedos afastam-se bem e dobram sem apertar.',
    easier:
      'Os antebraços pousam nas coxas, com as palmas para cima. Os dedos abrem e dobram até meio.',
  },
  'toe-lifts': {
    standard: 'Os pés ficam assentes no chão e só os dedos sobem e descem.',
    easier: 'Os pés ficam assentes no chão e os dedos sobem até meio e descem.',
  },
  'neck-turns': {
    standard:
      'Com o queixo direito, uma pessoa sentada roda a cabeça até meio caminho de um ombro, volta e roda para o outro.',
    easier: 'Com o queixo direito, uma pessoa sentada roda um pouco a cabeça para cada lado.',
  },
  'shoulder-rolls': {
    standard:
      'Com os braços soltos, uma pessoa sentada roda os ombros para cima, para trás e para baixo.',
    easier:
      'Uma pessoa sentada faz pequenos círculos com os ombros, para cima, para trás e para baixo.',
  },
  'chest-opener': {
    standard:
      'Uma pessoa sentada abre os braços em baixo, com as palmas para a frente, eleva o peito, faz uma pausa e volta.',
    easier:
      'Uma pessoa sentada abre os braços até meio, com as palmas para a frente, e volta sem pausa.',
  },
  'seated-row': {
    standard:
      'Uma pessoa sentada leva as mãos à frente, à altura do peito, e depois puxa os cotovelos para trás.',
    easier:
      'Uma pessoa sentada leva as mãos um pouco à frente, à altura da cintura, e depois puxa os cotovelos para trás.',
  },
  'overhead-reach': {
    standard:
      'Uma pessoa sentada leva uma mão do ombro em direção ao teto e baixa-a. Depois, a outra.',
    easier:
      'Uma pessoa sentada leva uma mão do ombro até à altura dos olhos e baixa-a. Depois, a outra.',
  },
  'elbow-bends': {
    standard:
      'Uma pessoa sentada leva uma mão aberta da coxa em direção ao ombro e baixa-a. Depois, a outra.',
    easier: 'Uma pessoa sentada dobra um cotovelo até meio e pousa a mão na coxa. Depois, o outro.',
  },
  'wrist-bends': {
    standard:
      'Os antebraços pousam nas coxas, com as mãos para lá dos joelhos. As mãos sobem e descem pelos pulsos.',
    easier:
      'Os antebraços pousam nas coxas, com as mãos para lá dos joelhos. As mãos sobem e descem um pouco.',
  },
  'sit-tall': {
    standard: 'Uma pessoa sentada eleva o peito e alonga as costas, faz uma pausa e relaxa.',
    easier: 'Encostada à cadeira, uma pessoa eleva o peito e relaxa, sem pausa.',
  },
  'seated-cat-cow': {
    standard:
      'Com as mãos nas coxas, uma pessoa sentada arredonda as costas e depois arqueia-as ligeiramente.',
    easier: 'Com as mãos nas coxas, uma pessoa sentada arredonda e arqueia as costas só um pouco.',
  },
  'seated-twist': {
    standard:
      'Sem mexer as ancas, uma pessoa sentada roda o peito e a cabeça para um lado, volta e roda para o outro.',
    easier:
      'Sem mexer as ancas, uma pessoa sentada roda um pouco o peito e a cabeça para cada lado.',
  },
  'seated-weight-shifts': {
    standard:
      'Com os pés afastados e as costas direitas, uma pessoa sentada inclina-se para um lado, volta e inclina-se para o outro.',
    easier:
      'Com os pés afastados e as costas direitas, uma pessoa sentada inclina-se ligeiramente para cada lado.',
  },
  'seated-march': {
    standard: 'Encostada à cadeira, uma pessoa levanta um pé e pousa-o devagar. Depois, o outro.',
    easier: 'Encostada à cadeira, uma pessoa levanta um pé só um pouco do chão. Depois, o outro.',
  },
  'seated-knee-openers': {
    standard:
      'Com os pés assentes, uma pessoa sentada afasta os joelhos e volta à largura das ancas.',
    easier: 'Com os pés assentes, uma pessoa sentada afasta um pouco os joelhos e volta.',
  },
  'seated-knee-extensions': {
    standard:
      'Uma pessoa sentada estica um joelho, sem o bloquear, e baixa o pé devagar. Depois, o outro.',
    easier: 'Uma pessoa sentada estica um joelho até meio e baixa o pé devagar. Depois, o outro.',
  },
  'seated-heel-toe-rocks': {
    standard: 'Uma pessoa sentada levanta e baixa os calcanhares e depois as pontas dos pés.',
    easier: 'Uma pessoa sentada levanta um pouco os calcanhares e depois as pontas dos pés.',
  },
  'seated-hamstring-stretch': {
    standard:
      'Com uma perna à frente, apoiada no calcanhar, uma pessoa sentada inclina-se pelas ancas com as costas direitas, faz uma pausa e volta.',
    easier:
      'Com uma perna à frente e o joelho ligeiramente dobrado, uma pessoa sentada inclina-se um pouco pelas ancas, faz uma pausa e volta.',
  },
  'sit-to-stand': {
    standard:
      'Numa cadeira encostada à parede, uma pessoa inclina-se para a frente, levanta-se e senta-se devagar.',
    easier:
      'Numa cadeira encostada à parede, uma pessoa inclina-se para a frente, faz força nos pés e volta, sem se levantar.',
  },
  'standing-heel-raises': {
    standard:
      'Com as mãos nas costas de uma cadeira, uma pessoa sobe em bicos de pés e desce devagar.',
    easier:
      'Com as mãos nas costas de uma cadeira, uma pessoa levanta só um pouco os calcanhares e baixa-os.',
  },
  'side-steps': {
    standard:
      'Com as mãos nas costas de uma cadeira, uma pessoa dá um passo para o lado e junta o outro pé. Depois, para o outro lado.',
    easier:
      'Com as mãos nas costas de uma cadeira, uma pessoa passa o peso de um lado para o outro, sem mexer os pés.',
  },
  'side-leg-raises': {
    standard:
      'Com as mãos nas costas de uma cadeira e o tronco direito, uma pessoa eleva uma perna esticada para o lado e baixa-a.',
    easier:
      'Com as mãos nas costas de uma cadeira, uma pessoa desliza a ponta de um pé para o lado e volta.',
  },
  'tandem-stand': {
    standard:
      'Com uma mão na cadeira, uma pessoa põe um pé mesmo à frente do outro, mantém a posição e volta.',
    easier:
      'Com uma mão na cadeira, uma pessoa avança um pé até meio do outro, mantém a posição e volta.',
  },
  'wall-push-ups': {
    standard:
      'Com as palmas na parede e o corpo direito, uma pessoa dobra os cotovelos e depois empurra a parede.',
    easier:
      'Perto da parede e com as palmas apoiadas, uma pessoa dobra os cotovelos até meio e depois empurra a parede.',
  },
  'lying-breathing': {
    standard:
      'Uma pessoa descansa num tapete, com os joelhos dobrados e as mãos na barriga, que sobe e desce.',
    easier: 'Uma pessoa descansa num tapete, com os joelhos dobrados, e respira de forma leve.',
  },
  'lying-pelvic-tilts': {
    standard:
      'Deitada num tapete com os joelhos dobrados, uma pessoa roda a bacia até a zona lombar tocar no tapete e relaxa.',
    easier:
      'Deitada num tapete com os joelhos dobrados, uma pessoa roda um pouco a bacia e relaxa.',
  },
  'lying-heel-slides': {
    standard:
      'Deitada num tapete com os joelhos dobrados, uma pessoa desliza um calcanhar para longe e volta. Depois, o outro.',
    easier:
      'Deitada num tapete com os joelhos dobrados, uma pessoa desliza um calcanhar até meio e volta. Depois, o outro.',
  },
  bridge: {
    standard:
      'Deitada num tapete com os joelhos dobrados, uma pessoa eleva as ancas com as costas direitas e baixa-as.',
    easier:
      'Deitada num tapete com os joelhos dobrados, uma pessoa eleva só um pouco as ancas e baixa-as.',
  },
  clamshell: {
    standard:
      'Deitada de lado, com os joelhos dobrados e os pés juntos, uma pessoa levanta o joelho de cima e baixa-o.',
    easier:
      'Deitada de lado, com os joelhos dobrados e os pés juntos, uma pessoa levanta o joelho de cima até meio e baixa-o.',
  },
  'bird-dog': {
    standard:
      'Apoiada nas mãos e nos joelhos, uma pessoa estica um braço para a frente e a perna oposta para trás, volta e troca de lado.',
    easier:
      'Apoiada nas mãos e nos joelhos, uma pessoa desliza um pé para trás no tapete, sem levantar as mãos. Depois, o outro.',
  },
};
