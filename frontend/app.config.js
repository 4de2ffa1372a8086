const { version } = require("./package.json");

const API_URL = process.env.API_URL?.replace(/\/+$/, "") || undefined;
const APP_ID = process.env.APP_ID || "com.example.roadside";
const MAPS_KEY = process.env.ANDROID_MAPS_KEY || undefined;

if (API_URL && !/^https?:\/\/[^/\s]+/.test(API_URL)) {
	throw new Error(`API_URL must start with https:// or http://, and is "${API_URL}".`);
}

const BLUE = "#1A6BFF";
const SILHOUETTE = "./assets/silhouette.png";

const LOCATION_REASON =
	"Roadside uses your location to find help near you and to show that help where you are. " +
	"If you are a provider, it shares your position while you are available or on a job.";

const androidPermissions = names => names.map(name => `android.permission.${name}`);

module.exports = {
	name: "Roadside",
	slug: "roadside",
	version,
	scheme: "roadside",
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APP_ID,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			NSLocalNetworkUsageDescription:
				"Roadside needs this only when its server is on your local network, as in a trial.",
		},
		// A request must be answered within minutes, so its alert may break through a Focus.
		entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: BLUE,
		},
		// expo-task-manager hands over each position in a persisted job, which needs the last.
		permissions: androidPermissions([
			"POST_NOTIFICATIONS",
			"VIBRATE",
			"RECEIVE_BOOT_COMPLETED",
		]),
		blockedPermissions: [
			...androidPermissions([
				"READ_EXTERNAL_STORAGE",
				"WRITE_EXTERNAL_STORAGE",
				"SYSTEM_ALERT_WINDOW",
			]),
			"com.google.android.c2dm.permission.RECEIVE",
		],
	},
	web: { output: "single", favicon: "./assets/badge.png" },
	// Only the web build sets this: on a phone it would move the assets too.
	experiments: { baseUrl: process.env.WEB_BASE_PATH },
	plugins: [
		"./plugins/withoutUnusedCapabilities",
		[
			"expo-splash-screen",
			{
				image: "./assets/badge.png",
				imageWidth: 96,
				backgroundColor: "#F0EDE7",
				dark: { image: "./assets/badge.png", backgroundColor: "#060B18" },
			},
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission: LOCATION_REASON,
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
				// A pocketed provider keeps reporting on the while-in-use permission alone.
				isIosBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
				isAndroidBackgroundLocationEnabled: false,
				androidForegroundServiceIcon: SILHOUETTE,
			},
		],
		["expo-notifications", { icon: SILHOUETTE, color: BLUE }],
		["expo-secure-store", { faceIDPermission: false }],
		["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY }],
	],
	extra: { apiUrl: API_URL, hasMapsKey: Boolean(MAPS_KEY) },
};
