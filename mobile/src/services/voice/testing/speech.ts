import { AppState, Platform } from 'react-native';
import { audio } from './audio';

// expo-speech, as its SpeechModule.swift and SpeechModule.kt behave.

/** `heard` has what was spoken to its end, and what the music did meanwhile. */
export const voice = { heard: [], engine: 'ready' };

export function speak(text, { language, onDone, onError }) {
  if (voice.engine === 'shut down') return;
  const isMuted =
    Platform.OS === 'ios' && AppState.currentState === 'background' && !audio.mode.playsInSilentMode;
  setTimeout(() => {
    if (voice.engine === 'failed') return onError(new Error());
    if (!isMuted) voice.heard.push({ text, language, music: audio.music, at: Date.now() });
    onDone();
  }, 1);
}

export async function stop() {}
