import { NOTES } from './notes';
import { byDistance, byRepeats, easy, fast, goal, layOut, long, tempo } from './sessions';

const fuelled = byDistance('long', NOTES.fuelled);
const racePace = byRepeats(NOTES.marathonPace, 15);

export const marathon = layOut({
  id: 'marathon',
  level: 'marathon',
  title: { en: 'Marathon', fr: 'Marathon' },
  description: {
    en: 'For those who have finished a half and run about 30 km a week. Four runs a week build the long one to 32 km, then three easier weeks leave you fresh for 42.2 km.',
    fr: 'Pour qui a déjà fini un semi et court environ 30 km par semaine. Quatre sorties par semaine portent la plus longue à 32 km, puis trois semaines allégées vous reposent avant les 42,2 km.',
  },
  days: [1, 3, 4, 6],
  schedule: [
    [easy(6), fast(6, 60, 90), easy(5), long(13)],
    [easy(6), tempo(3, 240, 120), easy(5), long(15)],
    [easy(7), fast(6, 120, 90), easy(5), long(16)],
    [easy(6), fast(6, 60, 90), easy(5), long(12)],
    [easy(7), tempo(3, 360, 120), easy(6), fuelled(18)],
    [easy(8), fast(5, 180, 120), easy(6), fuelled(20)],
    [easy(8), tempo(3, 480, 120), easy(7), fuelled(22)],
    [easy(7), fast(6, 60, 90), easy(6), long(16)],
    [easy(9), racePace(2, 900, 120), easy(7), fuelled(24)],
    [easy(9), fast(5, 240, 120), easy(8), fuelled(26)],
    [easy(10), racePace(2, 1200, 120), easy(8), fuelled(28)],
    [easy(8), fast(8, 60, 60), easy(6), fuelled(19)],
    [easy(10), tempo(2, 900, 180), easy(8), fuelled(30)],
    [easy(8), racePace(2, 1800, 120), easy(6), fuelled(20)],
    [easy(10), tempo(2, 1200, 180), easy(8), fuelled(32)],
    [easy(9), racePace(2, 1200, 120), easy(7), fuelled(21)],
    [easy(7), racePace(2, 600, 120), easy(5), long(14)],
    [easy(5), fast(4, 30, 90), easy(3), goal(42.2)],
  ],
});
