import { saveActivity } from '@charity/rules/contract/activities';
import { uploadOf } from '@charity/rules/testing/uploads';
import { button, expect, shown } from './test';

/** Screens underneath stay in the page, hidden. */
export const part = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** Saves an activity through the API, as the member's other phone would. */
export async function saved(member, changes) {
  return (await member.call(saveActivity, { body: uploadOf(changes) })).activity;
}

/** From Finish to Detail. */
export async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit activity')).toBeVisible();
}

export async function saveAndSync(page) {
  await save(page);
  await expect(shown(page, 'Points earned')).toBeVisible();
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
}

export async function edit(page, { title, type }) {
  await button(page, 'Edit activity').click();
  if (title !== undefined) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (type) await page.getByRole('radio', { name: type }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
