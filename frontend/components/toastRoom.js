import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, useSyncExternalStore } from "react";

let room = { top: 0, left: 0 };
const watchers = new Set();

const watch = watcher => {
	watchers.add(watcher);
	return () => watchers.delete(watcher);
};

/** The corner from which toasts may cover the screen in front, as `{ top, left }`. */
export const useToastRoom = () => useSyncExternalStore(watch, () => room);

/**
 * Keeps toasts off the buttons of a screen's top bar, and gives the bar's `onLayout`. They
 * show below the bar, or over it if it says that it has no button to the right of `freeFrom`.
 */
export const useClearOfToasts = freeFrom => {
	const [bottom, setBottom] = useState(0);
	useFocusEffect(
		useCallback(() => {
			room =
				freeFrom === undefined ? { top: bottom, left: 0 } : { top: 0, left: freeFrom };
			watchers.forEach(watcher => watcher());
		}, [bottom, freeFrom]),
	);
	// In a browser, a screen that another covers has no size.
	return ({ nativeEvent: { layout } }) =>
		layout.height && setBottom(layout.y + layout.height);
};
