const fresh = () => ({
	/** "undetermined", "granted" or "denied". */
	permission: "undetermined",
	/** What the user answers when asked. */
	answer: "granted",
	approximate: false,
	switchedOn: true,
	/** A fix is `{ lat, lng, accuracy?, ageMs? }`. With no `fix`, a position call hangs. */
	fix: null,
	lastKnown: null,
	/** The options of each running background task, by its name. */
	tasks: new Map(),
	watchers: new Set(),
});

/** The phone's location hardware and permission, for a test to set. */
export const gps = fresh();

export const toLocation = ({ lat, lng, accuracy = 8, ageMs = 0 }) => ({
	coords: { latitude: lat, longitude: lng, accuracy },
	timestamp: Date.now() - ageMs,
});

export const moveTo = fix => {
	gps.fix = fix;
	gps.watchers.forEach(watcher => watcher(toLocation(fix)));
};

const permission = () => ({
	status: gps.permission,
	granted: gps.permission === "granted",
	canAskAgain: gps.permission !== "denied",
	android: { accuracy: gps.approximate ? "coarse" : "fine" },
	ios: { scope: "whenInUse", accuracy: gps.approximate ? "reduced" : "full" },
});

const requireAccess = () => {
	if (gps.permission !== "granted") throw new Error("Location permission is required");
	if (!gps.switchedOn) throw new Error("Location services are disabled");
};

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2 };
export const PermissionStatus = {
	GRANTED: "granted",
	UNDETERMINED: "undetermined",
	DENIED: "denied",
};

export const getForegroundPermissionsAsync = async () => permission();
export const requestForegroundPermissionsAsync = jest.fn(async () => {
	if (gps.permission === "undetermined") gps.permission = gps.answer;
	return permission();
});
export const hasServicesEnabledAsync = async () => gps.switchedOn;

export const getLastKnownPositionAsync = async ({ maxAge = Infinity } = {}) =>
	gps.lastKnown && (gps.lastKnown.ageMs ?? 0) <= maxAge
		? toLocation(gps.lastKnown)
		: null;

export const getCurrentPositionAsync = async () => {
	requireAccess();
	return gps.fix ? toLocation(gps.fix) : new Promise(() => {});
};

export const watchPositionAsync = async (_options, watcher) => {
	requireAccess();
	gps.watchers.add(watcher);
	// A phone never answers before the call has returned.
	await Promise.resolve();
	if (gps.fix) watcher(toLocation(gps.fix));
	return { remove: () => gps.watchers.delete(watcher) };
};

export const startLocationUpdatesAsync = async (task, options) => {
	requireAccess();
	gps.tasks.set(task, options);
};
export const stopLocationUpdatesAsync = async task => void gps.tasks.delete(task);
export const hasStartedLocationUpdatesAsync = async task => gps.tasks.has(task);

beforeEach(() => {
	Object.assign(gps, fresh());
});
