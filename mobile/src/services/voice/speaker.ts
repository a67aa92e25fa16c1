import * as Speech from 'expo-speech';
import { currentLanguage } from '../../i18n/i18n';
import { lowerOtherAudio, restoreOtherAudio } from './otherAudio';

/** Longer than any cue. An engine that has been shut down never answers, and the music must still come back. */
const LONGEST_SPEECH_MS = 15_000;

function utter(text: string): Promise<void> {
  let timeout: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeout = setTimeout(() => reject(new Error('The speech engine did not answer.')), LONGEST_SPEECH_MS);
    // A bare code: Android would take all of "fr-FR" for the language, and fall back to the phone's.
    Speech.speak(text, { language: currentLanguage(), onDone: resolve, onStopped: resolve, onError: reject });
  }).finally(() => clearTimeout(timeout));
}

/** Resolves once it has been said, and other audio is back at its volume. Call it for one text at a time. */
export async function speak(text: string): Promise<void> {
  await lowerOtherAudio();
  await utter(text).finally(restoreOtherAudio);
}

export const stopSpeaking = () => Speech.stop();
