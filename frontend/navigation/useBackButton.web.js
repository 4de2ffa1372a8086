import { useEffect } from "react";
import { navigationRef } from "./navigationRef";

// The browser's history holds no screens, only this one entry above the page's own. Leaving it
// is a press of Back. So no entry, however old, can reopen a screen or repeat what it did.
const CATCH = "roadside.back";

const isOnCatch = () => history.state === CATCH;
const canGoBack = () => navigationRef.isReady() && navigationRef.canGoBack();

let returning = false;

const setCatch = () => {
	if (canGoBack() && !isOnCatch() && !returning) history.pushState(CATCH, "");
};

const stepBack = () => {
	// As on Android, an open dialog takes the press. On the web it listens for Escape.
	if (document.querySelector("[aria-modal]")) {
		document.dispatchEvent(new KeyboardEvent("keyup", { key: "Escape" }));
	} else {
		navigationRef.goBack();
	}
};

const onMove = () => {
	returning = !isOnCatch() && canGoBack();
	if (returning) {
		// Browsers skip over an entry that is pushed without a tap, so the old one is reused.
		history.forward();
		stepBack();
	} else if (!isOnCatch()) {
		history.back();
	}
};

/** Makes the browser's Back work as a phone's does. Gives the navigator's `onStateChange`. */
export const useBackButton = () => {
	useEffect(() => {
		window.addEventListener("popstate", onMove);
		return () => window.removeEventListener("popstate", onMove);
	}, []);
	return setCatch;
};
