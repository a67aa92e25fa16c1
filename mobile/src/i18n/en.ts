import common from './en/common.json';
import account from './en/account.json';
import home from './en/home.json';
import boards from './en/boards.json';
import recording from './en/recording.json';
import activities from './en/activities.json';
import reminders from './en/reminders.json';
import transparency from './en/transparency.json';
import social from './en/social.json';
import plans from './en/plans.json';
import programs from './en/programs.json';
import live from './en/live.json';
import legal from './en/legal.json';

export const en = {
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
