import { NOTES } from './notes';
import { byRepeats, byTime, layOut } from './sessions';

const beforeIftar = byTime('easy', {
  en: 'Before iftar: run very gently and finish shortly before Maghrib, close to home. On a hot day, run after iftar instead.',
  fr: 'Avant l’iftar : courez très doucement et terminez peu avant Maghrib, près de chez vous. S’il fait chaud, courez plutôt après l’iftar.',
});
const effortsAfterIftar = byRepeats(
  {
    en: '2 to 3 hours after iftar, once you have drunk and digested, clear of Isha and Tarawih. Jog for 10 minutes first and 5 last; keep the efforts brisk, never all-out.',
    fr: '2 à 3 heures après l’iftar, après avoir bu et digéré, en dehors d’Isha et des Tarawih. Trottinez 10 minutes au début et 5 à la fin ; accélérez sans jamais vous donner à fond.',
  },
  15,
);
const longAfterIftar = byTime('long', {
  en: '2 to 3 hours after iftar, clear of Isha and Tarawih. Stay relaxed, carry water, and cut it short if it would cost you sleep.',
  fr: '2 à 3 heures après l’iftar, en dehors d’Isha et des Tarawih. Restez à l’aise, emportez de l’eau, et écourtez plutôt que de perdre du sommeil.',
});
const afterEid = byTime('easy', NOTES.easy);

export const ramadan = layOut({
  id: 'ramadan',
  level: 'ramadan',
  title: { en: 'Running through Ramadan', fr: 'Courir pendant le Ramadan' },
  description: {
    en: 'For healthy regular runners who want to keep their fitness while fasting. Start on the first day of Ramadan.\n\nEasy runs end just before iftar and harder ones come 2 to 3 hours after it; the last ten nights are lighter, and week 5 resumes after Eid.\n\nDo not run in the morning after suhoor, in the heat of the day or straight after the meal. If you have a chronic illness, such as diabetes, or are pregnant, ask a doctor first.',
    fr: 'Pour les coureurs réguliers en bonne santé qui veulent garder la forme en jeûnant. Commencez le premier jour du Ramadan.\n\nLes sorties faciles finissent juste avant l’iftar, les plus dures ont lieu 2 à 3 heures après ; les dix dernières nuits sont allégées et la semaine 5 reprend après l’Aïd.\n\nNe courez ni le matin après le suhoor, ni aux heures chaudes, ni juste après le repas. En cas de maladie chronique, comme le diabète, ou de grossesse, demandez d’abord l’avis d’un médecin.',
  },
  days: [2, 4, 6],
  // Eid falls on day 2 or 3 of week 5, so that week's runs must come later.
  lastWeekDays: [4, 6],
  restNotes: {
    en: 'No running today. Catch up on sleep, and drink steadily through the evening.',
    fr: 'Pas de course aujourd’hui. Rattrapez du sommeil et buvez régulièrement dans la soirée.',
  },
  schedule: [
    [beforeIftar(20), beforeIftar(25), longAfterIftar(35)],
    [beforeIftar(25), effortsAfterIftar(5, 30, 90), longAfterIftar(40)],
    // A night comes before its day, so the last ten nights begin at the iftar of day 20, this week's day 6.
    [effortsAfterIftar(5, 60, 90), longAfterIftar(40), beforeIftar(25)],
    [beforeIftar(20), beforeIftar(20), beforeIftar(25)],
    [afterEid(25), afterEid(35)],
  ],
});
