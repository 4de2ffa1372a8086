import { BUSY_STATUSES, UNANSWERED_STATUSES } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Card, Row, STATUS_EMBLEMS, StatusChip, Text } from "../../../components";
import { useSecondsLeft } from "../../../hooks/useSecondsLeft";
import { formatDistance, formatMinutes } from "../../../locales/format";
import { AnswerCountdown } from "../../shared/AnswerCountdown";
import { RequestMap } from "../../shared/RequestMap";
import { Headline } from "./Headline";
import { ProviderRow } from "./ProviderRow";
import { RefundRow } from "./RefundRow";
import { situationOf, situationWords } from "./situation";

const Situation = ({ request }) => {
	const status = situationOf(request);
	const words = situationWords(
		request,
		useSecondsLeft(request) === 0 ? "overdue" : status,
	);
	return <Headline {...STATUS_EMBLEMS[status]} {...words} />;
};

const Arrival = ({ request: { etaMinutes, distanceM } }) => {
	const { t } = useTranslation();
	return (
		<View>
			<Row spread wrap gap={0}>
				<Text role="heading" aria-level={2} variant="label" tone="muted">
					{t("request.arrival.title")}
				</Text>
				<StatusChip status="accepted" />
			</Row>
			<Text variant="hero" style={styles.estimate}>
				{formatMinutes(etaMinutes)}
			</Text>
			<Text tone="muted">
				{t("request.arrival.distance", { distance: formatDistance(distanceM) })}
			</Text>
		</View>
	);
};

/** The answer to "what is happening?", whatever the request's status. */
export const StatusCard = ({ request }) => {
	const { t } = useTranslation();
	const onTheWay = request.status === "accepted" && request.etaMinutes !== null;
	return (
		<Card>
			{onTheWay ? <Arrival request={request} /> : <Situation request={request} />}
			<AnswerCountdown request={request} label={t("request.timeLeft")} />
			{UNANSWERED_STATUSES.includes(request.status) && (
				<Text variant="caption" tone="muted">
					{t("request.promise")}
				</Text>
			)}
			{BUSY_STATUSES.includes(request.status) && (
				<>
					<Divider />
					<ProviderRow provider={request.provider} />
				</>
			)}
			{onTheWay && <RequestMap request={request} label={t("request.arrival.map")} />}
			<RefundRow request={request} />
		</Card>
	);
};

const styles = StyleSheet.create({
	estimate: { fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
});
