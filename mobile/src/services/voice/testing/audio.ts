import { Platform } from 'react-native';

// expo-audio, as its AudioModule.swift and AudioModule.kt behave.

export const audio = { music: 'playing', mode: {} };
let isEnabled = true;

function takeFocus() {
  audio.music = { duckOthers: 'lowered', mixWithOthers: 'playing' }[audio.mode.interruptionMode] ?? 'stopped';
}

export async function setAudioModeAsync(mode) {
  if (Platform.OS === 'ios' && !mode.playsInSilentMode && mode.interruptionMode === 'duckOthers')
    throw new Error('playsInSilentMode == false and duckOthers == true cannot be set on iOS');
  audio.mode = mode;
}

export async function setIsAudioActiveAsync(active) {
  isEnabled = active;
  if (!active) audio.music = 'playing';
  else if (Platform.OS === 'ios') takeFocus();
}

export const createAudioPlayer = () => ({
  play: () => isEnabled && takeFocus(),
  // One that is paused while it still loads keeps the focus.
  pause: () => {},
});
