import { useEffect, useState } from "react";
import { watchForeground } from "../services/connectivity";
import { askAccess, canLocate, getFix, readAccess } from "../services/location";

/**
 * Finds the device once, asking for permission if need be. `locate()` resolves to
 * `{ lat, lng }`, or to null with the cause in `trouble`: a location access, or "noFix".
 */
export const useLocate = () => {
	const [locating, setLocating] = useState(false);
	const [trouble, setTrouble] = useState(null);

	// Access is mended in the device's settings, from which the user then returns.
	useEffect(
		() =>
			watchForeground(async inFront => {
				if (inFront && canLocate(await readAccess())) setTrouble(null);
			}),
		[],
	);

	const locate = async () => {
		setTrouble(null);
		setLocating(true);
		const access = await askAccess();
		const fix = canLocate(access) ? await getFix() : null;
		setLocating(false);
		if (fix) return { lat: fix.lat, lng: fix.lng };
		setTrouble(canLocate(access) ? "noFix" : access);
		return null;
	};

	return { locate, locating, trouble };
};
