import { button } from './test';

export const BIRMINGHAM = 'Birmingham, West Midlands, England, United Kingdom';

/** Headless Chromium has no notification centre, so the page gets one that keeps what it is shown. */
export function watchNotifications(page, answer = 'granted') {
  return page.addInitScript((answer) => {
    window.notified = [];
    window.Notification = class {
      static get permission() {
        return sessionStorage.getItem('notify') ?? 'default';
      }
      static async requestPermission() {
        sessionStorage.setItem('notify', answer);
        return answer;
      }
      constructor(title, { body }) {
        Object.assign(this, { body, clock: new Date().toTimeString().slice(0, 5) });
        window.notified.push(this);
      }
      close() {}
    };
  }, answer);
}

export const notified = (page) =>
  page.evaluate(() => window.notified.map(({ clock, body }) => `${clock} ${body}`));

export const row = (page, name) => page.getByRole('button', { name });
export const chooseDay = (page, name) => page.getByRole('checkbox', { name }).click();

export async function chooseCity(page, typed, name) {
  await page.getByRole('button', { name: /^\W*Place/ }).click();
  await page.getByRole('textbox', { name: 'City' }).fill(typed);
  await button(page, name).click();
}

export async function setTime(page, typed) {
  await page.getByRole('button', { name: /^Preferred time/ }).click();
  await page.getByLabel('Time', { exact: true }).fill(typed);
  await button(page, 'Save').click();
}
