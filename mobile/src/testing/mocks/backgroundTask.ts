export const registered = new Set();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = async (name) => void registered.add(name);
export const unregisterTaskAsync = async (name) => void registered.delete(name);
