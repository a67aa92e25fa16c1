// A page has no say over other audio.
export const lowerOtherAudio = () => Promise.resolve();
export const restoreOtherAudio = () => Promise.resolve();
