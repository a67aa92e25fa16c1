import { NOTES } from './notes';
import { byRepeats, easy, fast, goal, layOut, long, tempo } from './sessions';

const strides = byRepeats(NOTES.strides, 10);

export const first5k = layOut({
  id: 'first-5k',
  level: '5k',
  title: { en: 'First 5K', fr: 'Premier 5 km' },
  description: {
    en: 'For those who can run for 20 minutes. Three runs a week, one with short faster efforts, take you to 5 km.',
    fr: 'Pour qui court déjà 20 minutes. Trois sorties par semaine, dont une avec de courtes accélérations, vous mènent à 5 km.',
  },
  days: [1, 3, 6],
  schedule: [
    [easy(2), strides(4, 20, 100), long(2.5)],
    [easy(2.5), strides(4, 30, 90), long(3)],
    [easy(2.5), strides(6, 30, 90), long(3.5)],
    [easy(2), fast(3, 30, 90), long(3)],
    [easy(3), fast(4, 45, 90), long(4)],
    [easy(3), fast(6, 60, 90), long(4.5)],
    [easy(3.5), tempo(3, 180, 120), long(4.5)],
    [easy(3), fast(3, 30, 90), goal(5)],
  ],
});

export const faster5k = layOut({
  id: 'faster-5k',
  level: '5k',
  title: { en: 'Faster 5K', fr: '5 km plus rapide' },
  description: {
    en: 'For those who already run about 20 km a week. Four runs a week, one of them hard, lead to a 5 km race.',
    fr: 'Pour qui court déjà environ 20 km par semaine. Quatre sorties par semaine, dont une intense, préparent une course de 5 km.',
  },
  days: [1, 3, 4, 6],
  schedule: [
    [easy(5), fast(8, 60, 60), easy(4), long(7)],
    [easy(5), fast(6, 120, 90), easy(4), long(8)],
    [easy(6), tempo(3, 360, 120), easy(4), long(9)],
    [easy(5), fast(6, 60, 60), easy(3), long(7)],
    [easy(6), fast(5, 180, 120), easy(5), long(9)],
    [easy(6), fast(5, 240, 120), easy(5), long(10)],
    [easy(5), fast(6, 120, 90), easy(4), long(8)],
    [easy(4), fast(4, 60, 90), easy(3), goal(5)],
  ],
});
