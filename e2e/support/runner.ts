import { installGps } from './gps';
import { button, expect } from './test';

/**
 * A runner who heads north by the page's own clock, through pauses and reloads, with a stand-in for the voice and
 * the motor that records what they would hear and feel. Call it before opening the app.
 */
export async function installRunner(page, metresPerSecond) {
  const [heard, buzzes] = [[], []];
  await installGps(page);
  await page.exposeFunction('hear', (text) => void heard.push(text));
  await page.exposeFunction('feel', (count) => void buzzes.push(count));
  await page.addInitScript((usualSpeed) => {
    const speak = (utterance) => window.hear(utterance.text).then(() => utterance.onend());
    Object.defineProperty(window, 'speechSynthesis', { value: { speak, cancel: () => {} } });
    navigator.vibrate = (pattern) => pattern[0] === 400 && window.feel(Math.ceil(pattern.length / 2));

    setInterval(() => {
      const t = Date.now();
      const before = JSON.parse(sessionStorage.runner ?? 'null') ?? { t, lat: 48.85 };
      const metres = (Number(sessionStorage.speed ?? usualSpeed) * (t - before.t)) / 1000;
      const fix = { t, lat: before.lat + metres / 111_195, lon: 2.35 };
      sessionStorage.runner = JSON.stringify(fix);
      window.emitFixes([fix]);
    }, 1000);
  }, metresPerSecond);

  return {
    heard,
    buzzes,
    setSpeed: (speed) => page.evaluate((value) => (sessionStorage.speed = value), speed),
    runFor: (seconds) => page.clock.runFor(seconds * 1000),
    async start() {
      await button(page, 'Start').click();
      await expect(page.getByTestId('live-distance')).toBeVisible();
    },
  };
}
