import { useSyncExternalStore } from "react";

// react-native-web reads `matches` on every render, and Chromium sends no change event for
// a value that has already been read. A busy screen would keep the old theme.
const query = window.matchMedia("(prefers-color-scheme: dark)");
let dark = query.matches;
query.addEventListener("change", ({ matches }) => {
	dark = matches;
});

const subscribe = onChange => {
	query.addEventListener("change", onChange);
	return () => query.removeEventListener("change", onChange);
};

export const useColorScheme = () =>
	useSyncExternalStore(subscribe, () => (dark ? "dark" : "light"));
