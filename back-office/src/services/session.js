const KEY = "roadside.office";

const listeners = new Set();
const load = () => JSON.parse(localStorage.getItem(KEY)) ?? {};

let session = load();

const adopt = next => {
	session = next;
	listeners.forEach(listener => listener());
};

// All tabs share one session, so signing out of one signs out of all.
window.addEventListener("storage", ({ key }) => key === KEY && adopt(load()));

/** `{ token, fullName }` while signed in, and `{ ended: true }` once the server has ended it. */
export const readSession = () => session;

/** Only a session with a token outlives the page. */
export const saveSession = next => {
	if (next.token) localStorage.setItem(KEY, JSON.stringify(next));
	else localStorage.removeItem(KEY);
	adopt(next);
};

/** Returns the way to stop. */
export const watchSession = listener => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};
