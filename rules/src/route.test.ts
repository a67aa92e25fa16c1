import { expect, test } from 'vitest';
import {
  decodeLine,
  decodeRoute,
  encodeRoute,
  metresBetween,
  routeLengthM,
  summarizeRoute,
  type Segments,
} from './route';

const north = (from: number, count: number) =>
  Array.from({ length: count }, (_, index) => ({ lat: (from + index) / 1000, lon: 2 }));

const thumbnailOf = (segments: Segments) => summarizeRoute(encodeRoute(segments)).thumbnail;

test('measures along the great circle, across the date line too', () => {
  expect(metresBetween({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo(10_007_557, -1);
  expect(metresBetween({ lat: 60, lon: 179.9995 }, { lat: 60, lon: -179.9995 })).toBeCloseTo(55.6, 1);
});

test('segments survive encoding, and the ground between them is no part of the length', () => {
  const segments = [north(0, 3), north(50, 1), north(90, 2)];
  const encoded = encodeRoute([[], ...segments, []]);
  expect(encoded.segmentBreaks).toEqual([3, 4]);
  expect(decodeRoute(encoded)).toEqual(segments);
  expect(routeLengthM(segments)).toBeCloseTo(333.6, 1);
  expect(summarizeRoute(encoded).lengthM).toBe(routeLengthM(segments));
});

test('breaks that are out of order, repeated or past the end lose and repeat no point', () => {
  const { polyline } = encodeRoute([north(0, 4)]);
  expect(decodeRoute({ polyline, segmentBreaks: [9, 2, 0, 2] })).toEqual([north(0, 2), north(2, 2)]);
  expect(decodeRoute(encodeRoute([]))).toEqual([]);
});

test('a thumbnail keeps the ends of each segment, and stays small however the route is cut', () => {
  const [first = [], second = []] = thumbnailOf([north(0, 1000), north(2000, 500)]).map(decodeLine);
  expect([first.at(0)?.lat, first.at(-1)?.lat, second.at(0)?.lat, second.at(-1)?.lat]).toEqual([
    0, 0.999, 2, 2.499,
  ]);
  expect(first.length + second.length).toBeLessThan(55);
  const shredded = Array.from({ length: 5000 }, (_, index) => north(index * 3, 3));
  expect(thumbnailOf(shredded).flatMap(decodeLine).length).toBeLessThan(75);
});
