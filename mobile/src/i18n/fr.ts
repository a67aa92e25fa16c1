import common from './fr/common.json';
import account from './fr/account.json';
import home from './fr/home.json';
import boards from './fr/boards.json';
import recording from './fr/recording.json';
import activities from './fr/activities.json';
import reminders from './fr/reminders.json';
import transparency from './fr/transparency.json';
import social from './fr/social.json';
import plans from './fr/plans.json';
import programs from './fr/programs.json';
import live from './fr/live.json';
import legal from './fr/legal.json';

export const fr = {
  common,
  account,
  home,
  boards,
  recording,
  activities,
  reminders,
  transparency,
  social,
  plans,
  programs,
  live,
  legal,
};
