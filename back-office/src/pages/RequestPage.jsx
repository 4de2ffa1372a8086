import { useParams } from "react-router";
import { Banner } from "../components/Banner.jsx";
import { Card } from "../components/Card.jsx";
import { CaseCard } from "../components/CaseCard.jsx";
import { Chip } from "../components/Chip.jsx";
import { Columns, Page } from "../components/Page.jsx";
import { QueryView } from "../components/QueryView.jsx";
import { RefundButton } from "../components/RefundButton.jsx";
import { Timeline } from "../components/Timeline.jsx";
import { useOffice } from "../hooks/useOffice.js";
import { formatRequestName, formatTime } from "../locales/format.js";
import { t } from "../locales/index.js";
import { MoneyCard } from "./request/MoneyCard.jsx";
import { NotificationsCard } from "./request/NotificationsCard.jsx";
import { RequestFacts } from "./request/RequestFacts.jsx";
import { eventsOf } from "./request/events.js";

const headOf = request => ({
	title: formatRequestName(request),
	chip: <Chip state={request.status} />,
	hint: formatTime(request.createdAt),
	actions: <RefundButton request={request} />,
});

const Record = ({ request }) => (
	<>
		{request.refundState === "pending" && (
			<Banner tone="amber">{t("request.refundPending")}</Banner>
		)}
		{request.cases
			.filter(({ closedAt }) => !closedAt)
			.map(entry => (
				<CaseCard key={entry.id} entry={entry} />
			))}
		<Columns side={<RequestFacts request={request} />}>
			<Card title={t("request.history")}>
				<Timeline events={eventsOf(request)} />
			</Card>
			<MoneyCard request={request} />
			<NotificationsCard notifications={request.notifications} />
		</Columns>
	</>
);

export const RequestPage = () => {
	const query = useOffice(`/requests/${encodeURIComponent(useParams().id)}`);
	return (
		<Page title={t("request.title")} {...(query.data && headOf(query.data))}>
			<QueryView query={query}>{request => <Record request={request} />}</QueryView>
		</Page>
	);
};
