import { DOWNLOAD_TIMEOUT_MS, publicServer, type Device } from '@charity/rules/transparency/publicServer';
import { verifyDonations } from '@charity/rules/transparency/verifyDonations';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { serverUrl } from '../api';

const phone = (stop: AbortController): Device => ({
  async get(url) {
    const timer = setTimeout(() => stop.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      const response = await fetch(url, { signal: stop.signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, retryAfter: response.headers.get('retry-after'), bytes };
    } finally {
      clearTimeout(timer);
    }
  },
  // In native code: hashing a large proof in JavaScript would freeze the screen.
  async sha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  utf8: (bytes) => new TextDecoder().decode(bytes),
  wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
});

/** What the `verify-donations` command does. */
export function checkEverything(stop: AbortController, options: Parameters<typeof verifyDonations>[1]) {
  return verifyDonations(publicServer(serverUrl(''), phone(stop)), options);
}
