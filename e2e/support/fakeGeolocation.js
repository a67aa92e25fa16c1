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

  window.emitFixes = (fixes) => {
    for (const { t, lat, lon, accuracyM = 5, altitudeM = null } of fixes) {
      const coords = { latitude: lat, longitude: lon, accuracy: accuracyM, altitude: altitudeM };
      for (const onPosition of watches.values()) onPosition({ timestamp: t, coords });
    }
  };
})();
