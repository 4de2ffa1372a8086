// expo-location's web watch takes the browser's watch id for its own and drops the fixes
// once the two differ, so the browser is asked directly.
import { toFix } from "./toFix";

/** A page cannot open the browser's settings. */
export const CAN_OPEN_SETTINGS = false;

const HOUR_MS = 3_600_000;
const ACCESS = { granted: "granted", prompt: "askable", denied: "denied" };

// Safari goes on answering "prompt" after the user has chosen.
let answer;

// A parked browser repeats the time of its last move, so `maximumAge` is taken as its word that
// the fix holds now. One from hours ago is `dated`: not to be paid on unconfirmed.
const toLiveFix = location => ({
	...toFix(location),
	takenAt: Date.now(),
	dated: Date.now() - location.timestamp > HOUR_MS,
});

const position = options =>
	new Promise((resolve, reject) => {
		navigator.geolocation.getCurrentPosition(resolve, reject, options);
	});

const HELD = { maximumAge: Infinity, timeout: 1 };

export const readAccess = async () => {
	// Browsers give no position to a page on plain HTTP.
	if (!window.isSecureContext) return "denied";
	const { state } = await navigator.permissions.query({ name: "geolocation" });
	return (state === "prompt" && answer) || ACCESS[state];
};

// The timeout starts only once the prompt is answered, so this waits for the user alone.
export const askAccess = async () => {
	answer = await position(HELD).then(
		() => "granted",
		error => (error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
	);
	return answer;
};

export const openLocationSettings = async () => {};

export const readLastFix = () => position(HELD).then(toFix, () => null);

export const watchFixes = (onFix, onFail) => {
	const id = navigator.geolocation.watchPosition(
		location => onFix(toLiveFix(location)),
		() => onFail?.(),
		{ enableHighAccuracy: true, maximumAge: 10_000 },
	);
	return () => navigator.geolocation.clearWatch(id);
};
