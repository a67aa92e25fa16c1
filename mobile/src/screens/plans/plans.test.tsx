import { getPaymentOptions } from '@charity/rules/contract/plans';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, tap } from '../../testing/app';
import { signIn } from '../../testing/backend';

const reference = 'RUN-7B0F5C1E3F0A';
const paymentUrl = `https://pay.example.org/?reference=${reference}`;
const realFetch = fetch;

/** All screen tests share one backend, so its own prices are left alone. */
async function openPlans(linksOnPhones) {
  const plans = { essentiel: { price: null, paymentUrl: null }, solidaire: { price: '7.00', paymentUrl } };
  globalThis.fetch = async (url, options) =>
    url.endsWith(getPaymentOptions.path)
      ? new Response(JSON.stringify({ reference, currency: 'EUR', plans, linksOnPhones }))
      : realFetch(url, options);
  await signIn();
  await launchApp('plans');
  await screen.findByTestId('plan-solidaire');
}
afterEach(() => void (globalThis.fetch = realFetch));

test("a phone shows nothing of the operator's own way to pay", async () => {
  await openPlans(false);
  for (const text of ['Pay for Solidaire', '€7.00', reference]) expect(screen.queryByText(text)).toBeNull();
});

test('once the operator allows it, a phone shows the price and opens the payment link', async () => {
  await openPlans(true);
  expect(screen.getByText('€7.00')).toBeOnTheScreen();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await tap('Pay for Solidaire', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(paymentUrl);
});
