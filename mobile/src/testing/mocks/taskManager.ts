export const tasks = new Map();

export const defineTask = (name, executor) => void tasks.set(name, executor);
export const isTaskDefined = (name) => tasks.has(name);
export const isTaskRegisteredAsync = async () => false;
