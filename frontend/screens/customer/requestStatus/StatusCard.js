import { BUSY_STATUSES, UNANSWERED_STATUSES, unservedCause } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Card, Row, STATUS_EMBLEMS, StatusChip, Text } from "../../../components";
import { useSecondsLeft } from "../../../hooks/useSecondsLeft";
import {
	formatDistance,
	formatMinutes,
	formatRefusalReason,
} from "../../../locales/format";
import { AnswerCountdown } from "../../shared/AnswerCountdown";
import { RequestMap } from "../../shared/RequestMap";
import { Headline } from "./Headline";
import { ProviderRow } from "./ProviderRow";
import { RefundRow } from "./RefundRow";

/** The status to speak of, which a refund does not replace, and its wording's variant. */
const situationOf = request => {
	const status =
		unservedCause(request) ?? (request.completedAt ? "completed" : request.status);
	const contexts = {
		awaiting_payment: request.paymentState,
		refused: request.refusalReason && "explained",
		cancelled: request.cancelReason,
		completed: request.rating && "rated",
	};
	return { status, context: contexts[status] ?? undefined };
};

const Situation = ({ request }) => {
	const { t } = useTranslation();
	const { status, context } = situationOf(request);
	const key = useSecondsLeft(request) === 0 ? "overdue" : status;
	const words = {
		context,
		provider: request.provider.businessName,
		reason: request.paymentError ?? formatRefusalReason(request.refusalReason),
		stars: request.rating?.stars,
	};
	return (
		<Headline
			{...STATUS_EMBLEMS[status]}
			title={t(`request.situation.${key}.title`, words)}
			message={t(`request.situation.${key}.message`, words)}
		/>
	);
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
