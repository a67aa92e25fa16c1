// A browser records only while its page is on show, so the screen says all that these would.
export const askToNotify = () => Promise.resolve();
export const notify = () => Promise.resolve();
