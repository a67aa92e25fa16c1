import * as Apple from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';

export const isAppleSignInAvailable = () => Apple.isAvailableAsync();

const wasCancelled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

/** Shows Apple's sheet. Gives what the server needs, or null if the user backed out. */
export async function askApple() {
  const nonce = Crypto.randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME, Apple.AppleAuthenticationScope.EMAIL],
      nonce: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('Apple gave no identity token.');
    // Apple gives the name on the first sign-in only.
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined;
    return { identityToken, nonce, name, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if (wasCancelled(error)) return null;
    throw error;
  }
}
