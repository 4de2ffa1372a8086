import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { toFix } from "./toFix";

export const CAN_OPEN_SETTINGS = true;

const WATCH = {
	accuracy: Location.Accuracy.Highest,
	// Any other distance withholds the better fixes that follow the first at the same spot.
	distanceInterval: 0,
	timeInterval: 2000,
	// Android would otherwise ask for Google's location service on every watch.
	mayShowUserSettingsDialog: false,
};

const describeAccess = async ({ granted, canAskAgain, android, ios }) => {
	if (!granted && canAskAgain) return "askable";
	// iOS reports a switched-off phone as a denial, so the switch is looked at first.
	if (!(await Location.hasServicesEnabledAsync())) return "off";
	if (!granted) return "denied";
	const reduced = android?.accuracy === "coarse" || ios?.accuracy === "reduced";
	return reduced ? "approximate" : "granted";
};

/** "granted", "approximate", "askable" (the system's prompt can show), "denied" or "off". */
export const readAccess = async () =>
	describeAccess(await Location.getForegroundPermissionsAsync());

/** Shows the system's prompt where it still can, and resolves as `readAccess` does. */
export const askAccess = async () =>
	describeAccess(await Location.requestForegroundPermissionsAsync());

/** Opens the page that mends `access`. iOS lets an app open only its own. */
export const openLocationSettings = access =>
	access === "off" && Platform.OS === "android"
		? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
		: Linking.openSettings();

/** The fix that the phone already holds, however old, or null. */
export const readLastFix = () =>
	Location.getLastKnownPositionAsync().then(
		location => location && toFix(location),
		() => null,
	);

/** Calls `onFix({ lat, lng, accuracyM, takenAt })`, or `onFail()`. Returns the way to stop. */
export const watchFixes = (onFix, onFail) => {
	let stopped = false;
	const watch = Location.watchPositionAsync(
		WATCH,
		location => stopped || onFix(toFix(location)),
		() => stopped || onFail?.(),
	).catch(() => {
		if (!stopped) onFail?.();
	});
	return () => {
		stopped = true;
		watch.then(subscription => subscription?.remove());
	};
};
