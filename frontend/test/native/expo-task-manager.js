const tasks = new Map();

export const defineTask = (name, task) => void tasks.set(name, task);
export const isTaskDefined = name => tasks.has(name);

/** Runs a background task as the system would. */
export const runTask = (name, data, error = null) => tasks.get(name)({ data, error });
