import { setIsAudioActiveAsync } from 'expo-audio';
import { setVoiceAudioMode } from './audioMode';

// iOS lowers other audio for as long as the app's session is active, and the synthesizer never ends that session.

export async function lowerOtherAudio(): Promise<void> {
  await setVoiceAudioMode();
  await setIsAudioActiveAsync(true);
}

export const restoreOtherAudio = () => setIsAudioActiveAsync(false);
