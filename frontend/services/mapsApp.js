import { Linking, Platform } from "react-native";

/** Hands a point to the device's own maps app. Rejects when the device has none. */
export const openInMapsApp = ({ lat, lng }) => {
	const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
	// Without `q`, Android's maps apps centre on the point but drop no pin to drive to.
	return Linking.openURL(
		Platform.OS === "ios" ? `maps://?daddr=${point}&dirflg=d` : `geo:${point}?q=${point}`,
	);
};
