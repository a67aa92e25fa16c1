// Runs in the page before the app. Playwright's own location cannot choose a fix's time, and loses fixes that
// come quickly.
(() => {
  const watches = new Map();
  let lastId = 0;
  const geolocation = {
    watchPosition: (onPosition) => (watches.set(++lastId, onPosition), lastId),
    clearWatch: (id) => watches.delete(id),
    getCurrentPosition: () => {},
  };
  Object.defineProperty(navigator, 'geolocation', { value: geolocation });

  // An hour of fixes is played in a moment, so the clock shows each one's own time of arrival.
  window.emitFixes = (fixes) => {
    const { now } = Date;
    for (const { t, lat, lon, accuracyM = 5, altitudeM = null, speedMps = null, receivedAt = t } of fixes) {
      const coords = {
        latitude: lat,
        longitude: lon,
        accuracy: accuracyM,
        altitude: altitudeM,
        speed: speedMps,
      };
      Date.now = () => receivedAt;
      for (const onPosition of watches.values()) onPosition({ timestamp: t, coords });
    }
    Date.now = now;
  };
})();
