import { lazy, Suspense } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme";

// If Leaflet cannot be fetched the frame stays blank, and the rest of the screen works.
const LeafletMap = lazy(() =>
	import("./leaflet/LeafletMap").then(
		module => ({ default: module.LeafletMap }),
		() => ({ default: () => null }),
	),
);

/** As on the phone, with what a browser's map is drawn from: `land`, `towns`, `tiles`, `onView`. */
export const PinMap = ({ style, ...map }) => (
	<View style={[styles.frame, { backgroundColor: useTheme().colors.map.land }, style]}>
		<Suspense>
			<LeafletMap {...map} />
		</Suspense>
	</View>
);

const styles = StyleSheet.create({
	frame: { overflow: "hidden" },
});
