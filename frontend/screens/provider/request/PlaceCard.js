import { formatCoordinates } from "@roadside/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Row, Text } from "../../../components";
import { formatDistance, formatMinutes } from "../../../locales/format";
import { radius, space } from "../../../theme";
import { PlaceMap } from "../../shared/PlaceMap";

/** Where the breakdown is, and until arrival how far, with `action` beside that. */
export const PlaceCard = ({ request, action }) => {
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
					<Row wrap spread gap={space.small}>
						<View accessible>
							<Text variant="row">
								{t("provider.request.away", { distance: formatDistance(distanceM) })}
							</Text>
							<Text variant="small" tone="muted">
								{t("provider.request.eta", { time: formatMinutes(etaMinutes) })}
							</Text>
						</View>
						{action}
					</Row>
				)}
				<View>
					<Text selectable>{incident.address}</Text>
					<Text selectable variant="caption" tone="muted">
						{formatCoordinates(incident)}
					</Text>
				</View>
			</View>
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { padding: space.small, gap: space.tight },
	map: { height: 170, borderRadius: radius.input },
	body: { gap: space.gap, padding: space.small },
});
