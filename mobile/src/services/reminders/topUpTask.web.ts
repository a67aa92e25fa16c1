/** A closed page runs nothing. */
export const setBackgroundTopUp = (_on: boolean) => Promise.resolve();
