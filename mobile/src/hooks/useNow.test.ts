import { act, renderHook } from '@testing-library/react-native';
import { moveApp } from '../testing/appState';
import { useNow } from './useNow';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('redraws nothing while the phone is locked, and is right at once on the return', () => {
  const { result } = renderHook(() => useNow(60_000));
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe(60_000);

  act(() => moveApp('background'));
  act(() => jest.advanceTimersByTime(150_000));
  expect(result.current).toBe(60_000);

  act(() => moveApp('active'));
  expect(result.current).toBe(210_000);
});
