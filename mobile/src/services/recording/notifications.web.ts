// A browser records only while its page is on show, so the screen says all that these would.
const nothing = () => Promise.resolve();

export const askToNotify = nothing;
export const notifyOfRestart = nothing;
export const askWhetherFinished = nothing;
export const clearNotifications = nothing;
