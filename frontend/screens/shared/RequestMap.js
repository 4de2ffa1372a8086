import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { KIND_EMBLEMS } from "../../components";
import { radius } from "../../theme";
import { PlaceMap } from "./PlaceMap";

/** The breakdown's pin, and where the provider last reported from while that is shared. */
export const RequestMap = ({ request: { incident, provider }, label }) => {
	const { kind, lat, lng } = provider;
	const markers = useMemo(
		() =>
			lat === null ? [] : [{ id: "provider", lat, lng, icon: KIND_EMBLEMS[kind].icon }],
		[kind, lat, lng],
	);
	return (
		<PlaceMap still label={label} pin={incident} markers={markers} style={styles.map} />
	);
};

const styles = StyleSheet.create({
	map: { height: 200, borderRadius: radius.input },
});
