import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { Card, Chip, Icon, Row, StatusChip, Text } from "../../../components";
import { useSecondsLeft } from "../../../hooks/useSecondsLeft";
import { formatCountdown, formatDistance, formatVehicle } from "../../../locales/format";
import { space } from "../../../theme";
import { RequestSummary } from "../request/RequestSummary";

/** A request that waits for an answer, with the time left, or the job in hand. */
export const WorkCard = ({ request, onPress }) => {
	const { t } = useTranslation();
	const secondsLeft = useSecondsLeft(request);
	const { customer, vehicle, incident, distanceM, status } = request;

	return (
		<Card chosen={secondsLeft > 0} onPress={onPress}>
			<RequestSummary
				request={request}
				subtitle={`${customer.firstName} · ${formatVehicle(vehicle)}`}
			/>
			<Row gap={space.small}>
				<Icon name="pin" tone="muted" size={16} />
				<Text variant="small" tone="muted" numberOfLines={2} style={styles.fill}>
					{incident.address}
				</Text>
			</Row>
			<Divider />
			<Row gap={space.small}>
				<Row wrap gap={space.small} style={styles.fill}>
					{secondsLeft > 0 ? (
						<Chip
							icon="time"
							tone="amber"
							title={t("provider.dashboard.timeLeft", {
								time: formatCountdown(secondsLeft),
							})}
						/>
					) : (
						<StatusChip status={secondsLeft === 0 ? "expired" : status} />
					)}
					{distanceM !== null && <Chip title={formatDistance(distanceM)} />}
				</Row>
				<Row gap={2}>
					<Text variant="strong" tone="blue">
						{t(secondsLeft > 0 ? "provider.dashboard.answer" : "provider.dashboard.open")}
					</Text>
					<Icon name="forward" tone="blue" size={16} />
				</Row>
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
