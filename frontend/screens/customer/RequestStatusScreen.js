import { UNANSWERED_STATUSES } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { Card, DetailRow, QueryView, Screen } from "../../components";
import { useLiveRequest } from "../../hooks/useLiveRequest";
import { formatDateTime, formatMoney } from "../../locales/format";
import { CaseNotice } from "../shared/CaseNotice";
import { NotificationBanner } from "../shared/NotificationBanner";
import { ReportProblem } from "../shared/ReportProblem";
import { OrderFacts } from "./OrderFacts";
import { orderOf } from "./orders";
import { CancelRequest } from "./requestStatus/CancelRequest";
import { StatusActions } from "./requestStatus/StatusActions";
import { StatusCard } from "./requestStatus/StatusCard";
import { Timeline } from "./requestStatus/Timeline";

const Receipt = ({ request }) => {
	const { t } = useTranslation();
	const { provider, incident, price, currency } = request;
	return (
		<Card>
			<DetailRow label={t("request.facts.provider")} value={provider.businessName} />
			{Boolean(provider.phone) && (
				<DetailRow label={t("request.facts.phone")} value={provider.phone} />
			)}
			<OrderFacts order={orderOf(request)} />
			{Boolean(incident.note) && (
				<DetailRow label={t("request.facts.note")} value={incident.note} />
			)}
			<DetailRow label={t("request.facts.price")} value={formatMoney(price, currency)} />
		</Card>
	);
};

export const RequestStatusScreen = ({ route }) => {
	const { t } = useTranslation();
	const query = useLiveRequest(route.params.requestId);
	const request = query.currentData;
	const subtitle =
		request &&
		`${t(`common.problem.${request.incident.problemType}`)} · ${formatDateTime(request.createdAt)}`;

	return (
		<Screen
			key={route.params.requestId}
			title={t("request.title")}
			subtitle={subtitle}
			onRefresh={query.refetch}
			footer={request && <StatusActions request={request} />}
		>
			<QueryView query={query} placeholders={3}>
				{() => (
					<>
						<CaseNotice request={request} />
						<StatusCard request={request} />
						{UNANSWERED_STATUSES.includes(request.status) && <NotificationBanner />}
						<Timeline request={request} />
						<ReportProblem request={request} />
						{request.acceptedAt && <CancelRequest request={request} />}
						<Receipt request={request} />
					</>
				)}
			</QueryView>
		</Screen>
	);
};
