import { firstSteps, thirtyMinutes } from './beginner';
import { faster5k, first5k } from './fiveK';
import { fasterHalf, firstHalf } from './halfMarathon';
import { marathon } from './marathon';
import { ramadan } from './ramadan';
import { faster10k, first10k } from './tenK';

/** What a new database starts with, in the order shown. Model-written, and not reviewed by a coach. */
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
