import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

export const appStateListeners = new Set();

/** Sends the app to the "background" or brings it back to "active". */
export const setAppState = state =>
	act(async () => {
		AppState.currentState = state;
		appStateListeners.forEach(listener => listener(state));
	});
