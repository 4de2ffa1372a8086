import { unservedCause } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import {
	Card,
	PROBLEM_EMBLEMS,
	Row,
	StatusChip,
	Summary,
	Text,
} from "../../../components";
import { formatDateTime, formatMoney, formatVehicle } from "../../../locales/format";

export const HistoryCard = ({ request, onPress }) => {
	const { t } = useTranslation();
	const { status, incident, provider, vehicle } = request;
	const cause = status === "refunded" && unservedCause(request);
	const details = [formatVehicle(vehicle), cause && t(`common.status.${cause}`)];

	return (
		<Card onPress={onPress}>
			<Summary
				{...PROBLEM_EMBLEMS[incident.problemType]}
				title={t(`common.problem.${incident.problemType}`)}
				subtitle={formatDateTime(request.createdAt)}
				end={<StatusChip status={status} />}
			/>
			<Divider />
			<Row>
				<View style={styles.names}>
					<Text variant="strong">{provider.businessName}</Text>
					<Text variant="caption" tone="muted">
						{details.filter(Boolean).join(" · ")}
					</Text>
				</View>
				<Text
					variant="heading"
					tone={status === "refunded" || !request.paidAt ? "muted" : "text"}
				>
					{formatMoney(request.price, request.currency)}
				</Text>
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	names: { flex: 1 },
});
