const fresh = () => ({
	/** "undetermined", "granted" or "denied". */
	permission: "undetermined",
	/** What the user answers when asked. */
	answer: "granted",
	/** The requests that were scheduled and not dismissed, oldest first. */
	shown: [],
	channels: new Map(),
	lastResponse: null,
	tapListeners: new Set(),
});

/** The phone's notification tray and permission, for a test to set and read. */
export const tray = fresh();

export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidNotificationPriority = {
	DEFAULT: "default",
	HIGH: "high",
	MAX: "max",
};
export const AndroidAudioUsage = { NOTIFICATION_RINGTONE: 6 };
export const AndroidNotificationVisibility = { PUBLIC: 1, PRIVATE: 2, SECRET: 3 };

/** Taps one of `tray.shown`. Before the app is opened, this makes for a cold start. */
export const tapNotification = request => {
	tray.lastResponse = {
		actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
		notification: { request },
	};
	tray.tapListeners.forEach(listener => listener(tray.lastResponse));
};

export const getPermissionsAsync = async () => ({
	status: tray.permission,
	granted: tray.permission === "granted",
	canAskAgain: tray.permission !== "denied",
});
export const requestPermissionsAsync = jest.fn(() => {
	if (tray.permission === "undetermined") tray.permission = tray.answer;
	return getPermissionsAsync();
});

export const setNotificationHandler = jest.fn();
/** As on Android, a channel that exists stays as the user has set it. */
export const setNotificationChannelAsync = async (id, channel) => {
	if (!tray.channels.has(id)) tray.channels.set(id, channel);
	return tray.channels.get(id);
};

export const getPresentedNotificationsAsync = async () =>
	tray.shown.map(request => ({ request }));

export const dismissNotificationAsync = async identifier => {
	tray.shown = tray.shown.filter(request => request.identifier !== identifier);
};
export const dismissAllNotificationsAsync = async () => {
	tray.shown = [];
};
export const scheduleNotificationAsync = async request => {
	const { identifier = String(Math.random()) } = request;
	await dismissNotificationAsync(identifier);
	tray.shown.push({ ...request, identifier });
	return identifier;
};

export const addNotificationResponseReceivedListener = listener => {
	tray.tapListeners.add(listener);
	return { remove: () => tray.tapListeners.delete(listener) };
};
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => {
	tray.lastResponse = null;
};

beforeEach(() => {
	Object.assign(tray, fresh());
});
