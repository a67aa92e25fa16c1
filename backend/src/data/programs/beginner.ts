import { NOTES } from './notes';
import { byRepeats, byTime, layOut } from './sessions';

const walkRun = byRepeats(NOTES.walkRun, 10);
const jog = byTime('easy', NOTES.steady);
const goalMinutes = (minutes: number) => ({ ...byTime('long', NOTES.goal)(minutes), isGoal: true });

export const firstSteps = layOut({
  id: 'first-steps',
  level: 'beginner',
  title: { en: 'First steps', fr: 'Premiers pas' },
  description: {
    en: 'For those who can walk for half an hour and have never run. Three short outings a week mix walking and jogging, until you can jog for 15 minutes.',
    fr: 'Pour qui marche une demi-heure sans peine et n’a jamais couru. Trois courtes sorties par semaine alternent marche et trot, jusqu’à 15 minutes de course.',
  },
  days: [1, 3, 6],
  schedule: [
    [walkRun(6, 30, 90), walkRun(6, 30, 90), walkRun(7, 30, 90)],
    [walkRun(5, 60, 90), walkRun(6, 60, 90), walkRun(6, 60, 90)],
    [walkRun(5, 90, 90), walkRun(6, 90, 90), walkRun(5, 120, 90)],
    [walkRun(4, 90, 90), walkRun(4, 90, 90), walkRun(4, 120, 60)],
    [walkRun(4, 180, 90), walkRun(4, 180, 90), walkRun(3, 240, 120)],
    [walkRun(3, 300, 120), walkRun(3, 300, 90), walkRun(2, 420, 120)],
    [walkRun(2, 480, 120), walkRun(3, 360, 90), walkRun(2, 600, 120)],
    [walkRun(2, 360, 120), jog(10), goalMinutes(15)],
  ],
});

export const thirtyMinutes = layOut({
  id: 'thirty-minutes',
  level: 'beginner',
  title: { en: '30 minutes non-stop', fr: '30 minutes sans pause' },
  description: {
    en: 'For those who can jog for 15 minutes, or are coming back after a break. The walks get shorter and the runs longer, three times a week.',
    fr: 'Pour qui trottine déjà 15 minutes, ou reprend après une pause. Trois fois par semaine, la marche diminue et la course s’allonge.',
  },
  days: [1, 3, 6],
  schedule: [
    [jog(12), walkRun(3, 300, 120), jog(15)],
    [jog(14), walkRun(3, 360, 90), jog(17)],
    [jog(16), walkRun(3, 420, 60), jog(20)],
    [jog(12), walkRun(3, 300, 60), jog(16)],
    [jog(18), walkRun(2, 720, 60), jog(22)],
    [jog(20), walkRun(2, 780, 60), jog(25)],
    [jog(22), walkRun(2, 840, 60), jog(27)],
    [jog(20), jog(15), goalMinutes(30)],
  ],
});
