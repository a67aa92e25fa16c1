import { firstSteps, thirtyMinutes } from './beginner';
import { faster5k, first5k } from './fiveK';
import { fasterHalf, firstHalf } from './halfMarathon';
import { marathon } from './marathon';
import { ramadan } from './ramadan';
import { faster10k, first10k } from './tenK';

/** In the order shown. A session's id is its week and day, so a correction must not move it. Model-written, and not reviewed by a coach. */
export const CATALOGUE = [
  firstSteps,
  thirtyMinutes,
  first5k,
  faster5k,
  first10k,
  faster10k,
  firstHalf,
  fasterHalf,
  marathon,
  ramadan,
];
