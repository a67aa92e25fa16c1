import { metresBetween, type Position } from '../route';

/** A city and its suburbs. Across it the sun's times differ by about two minutes. */
const SAME_AREA_M = 40_000;

export const isSameArea = (a: Position, b: Position) => metresBetween(a, b) <= SAME_AREA_M;
