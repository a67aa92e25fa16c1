import { easy, fast, goal, layOut, long, tempo } from './sessions';

export const first10k = layOut({
  id: 'first-10k',
  level: '10k',
  title: { en: 'First 10K', fr: 'Premier 10 km' },
  description: {
    en: 'For those who can run 5 km. Three runs a week stretch the long one little by little, until 10 km is within reach.',
    fr: 'Pour qui court déjà 5 km. En trois sorties par semaine, la plus longue s’allonge peu à peu jusqu’à mettre 10 km à votre portée.',
  },
  days: [1, 3, 6],
  schedule: [
    [easy(4), fast(6, 30, 90), long(5)],
    [easy(4), fast(6, 60, 90), long(5.5)],
    [easy(4.5), tempo(3, 240, 120), long(6)],
    [easy(4), fast(5, 30, 90), long(5)],
    [easy(5), tempo(3, 240, 120), long(7)],
    [easy(5), fast(6, 120, 90), long(8)],
    [easy(4), fast(6, 60, 90), long(6)],
    [easy(5), tempo(3, 360, 120), long(8.5)],
    [easy(5.5), tempo(2, 600, 180), long(9)],
    [easy(4), fast(4, 30, 90), goal(10)],
  ],
});

export const faster10k = layOut({
  id: 'faster-10k',
  level: '10k',
  title: { en: 'Faster 10K', fr: '10 km plus rapide' },
  description: {
    en: 'For those who already run about 25 km a week. Four runs a week alternate short and sustained efforts before a 10 km race.',
    fr: 'Pour qui court déjà environ 25 km par semaine. Quatre sorties par semaine alternent efforts courts et soutenus avant une course de 10 km.',
  },
  days: [1, 3, 4, 6],
  schedule: [
    [easy(6), fast(8, 60, 60), easy(5), long(10)],
    [easy(6), tempo(3, 360, 120), easy(5), long(11)],
    [easy(7), fast(5, 180, 120), easy(5), long(12)],
    [easy(6), fast(6, 60, 60), easy(4), long(9)],
    [easy(7), tempo(3, 480, 120), easy(6), long(12)],
    [easy(8), fast(5, 240, 120), easy(6), long(13)],
    [easy(8), tempo(2, 900, 180), easy(6), long(14)],
    [easy(7), fast(6, 180, 90), easy(5), long(12)],
    [easy(6), tempo(2, 480, 120), easy(5), long(10)],
    [easy(5), fast(4, 60, 90), easy(3), goal(10)],
  ],
});
