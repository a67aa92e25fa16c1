import type { Fix } from '@charity/rules/recording/fix';

export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'off';

/** What expo-location and the browser both deliver. */
export interface DeviceLocation {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    altitude: number | null;
    altitudeAccuracy: number | null;
    speed: number | null;
  };
  /** Only Android tells. */
  mocked?: boolean;
}

export function fixOf({ timestamp, coords, mocked }: DeviceLocation, receivedAt = Date.now()): Fix {
  // With no altitude, iOS reports a negative accuracy for it, and Android an altitude and accuracy of 0.
  const { altitude, altitudeAccuracy } = coords;
  const noAltitude = (altitudeAccuracy ?? 0) < 0 || (altitude === 0 && altitudeAccuracy === 0);
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? undefined,
    altitudeM: noAltitude ? undefined : (altitude ?? undefined),
    speedMps: coords.speed ?? undefined,
    receivedAt,
    mocked,
  };
}
