import { formatCoordinates } from "@roadside/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Chip, Row, Text } from "../../../components";
import { formatDistance, formatMinutes } from "../../../locales/format";
import { radius, space } from "../../../theme";
import { PlaceMap } from "../../shared/PlaceMap";

/** Where the breakdown is, and how far from the provider. `children` go at its foot. */
export const PlaceCard = ({ request, children }) => {
	const { t } = useTranslation();
	const { incident, provider, distanceM, etaMinutes, status } = request;
	const { lat, lng } = provider;
	const markers = useMemo(
		() => (lat === null ? [] : [{ id: "provider", lat, lng, icon: "towTruck" }]),
		[lat, lng],
	);

	return (
		<Card style={styles.card}>
			<PlaceMap
				still
				label={t("provider.request.map")}
				pin={incident}
				markers={markers}
				style={styles.map}
			/>
			<View style={styles.body}>
				{distanceM !== null && status !== "arrived" && (
					<Row wrap gap={space.small}>
						<Text variant="row">
							{t("provider.request.away", { distance: formatDistance(distanceM) })}
						</Text>
						<Chip icon="time" tone="blue" title={formatMinutes(etaMinutes)} />
					</Row>
				)}
				<View>
					<Text selectable>{incident.address}</Text>
					<Text selectable variant="caption" tone="muted">
						{formatCoordinates(incident)}
					</Text>
				</View>
				{children}
			</View>
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { padding: 0, gap: 0 },
	map: {
		height: 180,
		borderTopLeftRadius: radius.card - 1,
		borderTopRightRadius: radius.card - 1,
	},
	body: { gap: space.small, padding: space.gutter },
});
