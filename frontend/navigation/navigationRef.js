import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigating from outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef();
