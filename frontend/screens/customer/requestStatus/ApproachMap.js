import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KIND_EMBLEMS } from "../../../components";
import { radius } from "../../../theme";
import { PlaceMap } from "../../shared/PlaceMap";

/** The customer's pin, and where the provider last reported from. */
export const ApproachMap = ({ incident, provider: { kind, lat, lng } }) => {
	const { t } = useTranslation();
	const markers = useMemo(
		() => [{ id: "provider", lat, lng, icon: KIND_EMBLEMS[kind].icon }],
		[kind, lat, lng],
	);
	return (
		<PlaceMap
			still
			label={t("request.arrival.map")}
			pin={incident}
			markers={markers}
			style={styles.map}
		/>
	);
};

const styles = StyleSheet.create({
	map: { height: 170, borderRadius: radius.input },
});
