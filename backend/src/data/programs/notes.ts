export const NOTES = {
  easy: {
    en: 'Run slowly enough to talk in full sentences.',
    fr: 'Courez assez lentement pour parler par phrases entières.',
  },
  long: {
    en: 'Stay relaxed from start to end, and walk when you need to. Past an hour, carry water.',
    fr: 'Restez à l’aise du début à la fin et marchez si besoin. Au-delà d’une heure, emportez de l’eau.',
  },
  fuelled: {
    en: 'Stay relaxed. Drink regularly, and eat a little every 30 to 45 minutes, as you will on the day.',
    fr: 'Restez à l’aise. Buvez régulièrement et mangez un peu toutes les 30 à 45 minutes, comme le jour J.',
  },
  walkRun: {
    en: 'Walk for 5 minutes first and last. In between, jog gently for each effort and walk to recover.',
    fr: 'Marchez 5 minutes au début et à la fin. Entre les deux, trottinez à chaque effort et marchez pour récupérer.',
  },
  steady: {
    en: 'Walk for a few minutes before you start, then jog gently without a break if you can.',
    fr: 'Marchez quelques minutes avant de commencer, puis trottinez sans pause si vous le pouvez.',
  },
  strides: {
    en: 'Walk briskly for 5 minutes first and last. Run each effort a little faster than your easy pace, and walk or jog to recover.',
    fr: 'Marchez d’un bon pas 5 minutes au début et à la fin. Courez chaque effort un peu plus vite que votre allure facile, et marchez ou trottinez pour récupérer.',
  },
  fast: {
    en: 'Jog for 10 minutes first and 5 last. Run each effort fast but in control, and jog to recover.',
    fr: 'Trottinez 10 minutes au début et 5 à la fin. Courez chaque effort vite mais sans forcer, et trottinez pour récupérer.',
  },
  tempo: {
    en: 'Jog for 10 minutes first and 5 last. Run each effort at a pace that leaves breath for a few words, and jog to recover.',
    fr: 'Trottinez 10 minutes au début et 5 à la fin. Courez chaque effort à une allure qui permet de dire quelques mots, et trottinez pour récupérer.',
  },
  marathonPace: {
    en: 'Jog for 10 minutes first and 5 last. Run each effort at the pace you plan for the marathon, no faster, and jog to recover.',
    fr: 'Trottinez 10 minutes au début et 5 à la fin. Courez chaque effort à l’allure prévue pour le marathon, pas plus vite, et trottinez pour récupérer.',
  },
  goal: {
    en: 'The day you trained for. Start slower than you want to, and try nothing new.',
    fr: 'Le jour J. Partez moins vite que vous n’en avez envie, et n’essayez rien de nouveau.',
  },
  rest: {
    en: 'No running today. A walk is fine.',
    fr: 'Pas de course aujourd’hui. Vous pouvez marcher.',
  },
};
