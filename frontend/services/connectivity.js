import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { API_URL } from "./buildConfig";

// "Online" means that our own server answers. NetInfo's default is to ask a Google host.
NetInfo.configure({
	reachabilityUrl: `${API_URL}/health`,
	reachabilityTest: async response => response.ok,
	reachabilityShortTimeout: 3000,
	useNativeReachability: false,
});

/** Calls `listener(online)` whenever that is known. Returns the way to stop. */
export const watchConnection = listener =>
	NetInfo.addEventListener(({ isInternetReachable }) => {
		if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
	});

export const recheckConnection = () => {
	NetInfo.refresh();
};

// In Chromium NetInfo follows only `navigator.connection`, which can miss these two changes.
for (const event of ["online", "offline"])
	globalThis.addEventListener?.(event, recheckConnection);

/** Calls `listener(inFront)` as the app comes and goes. Returns the way to stop. */
export const watchForeground = listener => {
	const watch = AppState.addEventListener("change", state =>
		listener(state === "active"),
	);
	return () => watch.remove();
};
