import { vault } from "./vault";

const KEY = "roadside.credentials";

/** `{ token, userId }`, or null when signed out. It also works in a task with no screen. */
export const readCredentials = async () => JSON.parse(await vault.get(KEY));

export const saveCredentials = credentials => vault.set(KEY, JSON.stringify(credentials));

export const clearCredentials = () => vault.remove(KEY);
