import Constants from "expo-constants";
import { Platform } from "react-native";

const { apiUrl, hasMapsKey } = Constants.expoConfig.extra;

/** The API's address, with no trailing slash. The web build is served by the API itself. */
export const API_URL = Platform.OS === "web" ? window.location.origin : apiUrl;

if (!API_URL)
	throw new Error("This app was built without API_URL, the server's address.");

/** Whether this build has the key without which a map crashes on Android. */
export const HAS_MAPS_KEY = hasMapsKey;
