import { createAudioPlayer, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';
import SILENCE from '../../../assets/silence.wav';
import { setVoiceAudioMode } from './audioMode';

// Android's speech asks for no audio focus, and expo-audio asks only for a player. So silence plays under the voice.
let silence: AudioPlayer | undefined;

export async function lowerOtherAudio(): Promise<void> {
  await setVoiceAudioMode();
  await setIsAudioActiveAsync(true);
  silence ??= createAudioPlayer(SILENCE);
  silence.loop = true;
  silence.play();
}

export async function restoreOtherAudio(): Promise<void> {
  silence?.pause();
  // Pausing gives the focus back only if the player had got as far as playing.
  await setIsAudioActiveAsync(false);
}
