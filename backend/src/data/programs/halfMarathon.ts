import { easy, fast, goal, layOut, long, tempo } from './sessions';

export const firstHalf = layOut({
  id: 'first-half',
  level: 'half',
  title: { en: 'First half marathon', fr: 'Premier semi-marathon' },
  description: {
    en: 'For those who can run 10 km. Three runs a week build the long one to 18 km, then two easier weeks leave you fresh for 21.1 km.',
    fr: 'Pour qui court déjà 10 km. Trois sorties par semaine portent la plus longue à 18 km, puis deux semaines allégées vous reposent avant les 21,1 km.',
  },
  days: [1, 3, 6],
  schedule: [
    [easy(5), fast(6, 60, 90), long(9)],
    [easy(5), tempo(3, 240, 120), long(10)],
    [easy(6), fast(6, 120, 90), long(11)],
    [easy(5), fast(6, 60, 90), long(8)],
    [easy(6), tempo(3, 360, 120), long(12)],
    [easy(6), fast(5, 180, 120), long(14)],
    [easy(7), tempo(3, 420, 120), long(15)],
    [easy(6), fast(6, 60, 90), long(11)],
    [easy(7), tempo(3, 480, 120), long(17)],
    [easy(8), tempo(2, 720, 180), long(18)],
    [easy(6), tempo(2, 480, 120), long(12)],
    [easy(5), fast(4, 30, 90), goal(21.1)],
  ],
});

export const fasterHalf = layOut({
  id: 'faster-half',
  level: 'half',
  title: { en: 'Faster half marathon', fr: 'Semi-marathon plus rapide' },
  description: {
    en: 'For those who have finished a half and run about 30 km a week. Four runs a week, with ever longer sustained efforts.',
    fr: 'Pour qui a déjà fini un semi et court environ 30 km par semaine. Quatre sorties par semaine, avec des efforts soutenus de plus en plus longs.',
  },
  days: [1, 3, 4, 6],
  schedule: [
    [easy(7), fast(6, 120, 90), easy(5), long(13)],
    [easy(7), tempo(3, 420, 120), easy(6), long(14)],
    [easy(8), fast(5, 240, 120), easy(6), long(16)],
    [easy(6), fast(8, 60, 60), easy(5), long(12)],
    [easy(8), tempo(3, 600, 120), easy(6), long(17)],
    [easy(9), fast(6, 240, 120), easy(7), long(18)],
    [easy(9), tempo(2, 1080, 180), easy(7), long(20)],
    [easy(7), fast(8, 60, 60), easy(6), long(14)],
    [easy(10), tempo(3, 720, 120), easy(7), long(20)],
    [easy(10), tempo(2, 1200, 180), easy(8), long(21)],
    [easy(8), tempo(2, 600, 120), easy(6), long(14)],
    [easy(6), fast(4, 60, 90), easy(4), goal(21.1)],
  ],
});
