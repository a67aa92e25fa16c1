import { setAudioModeAsync } from 'expo-audio';

let isSet = false;

/** Once only, because on Android the call also resets the phone's audio route. */
export async function setVoiceAudioMode(): Promise<void> {
  if (isSet) return;
  // On iOS this is the playback category, the one that the lock screen and the silent switch do not mute.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  isSet = true;
}
