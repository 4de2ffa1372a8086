import { useParams } from "react-router";
import { ActionButton } from "../components/Actions.jsx";
import { Banner } from "../components/Banner.jsx";
import { Button } from "../components/Button.jsx";
import { Card } from "../components/Card.jsx";
import { ProviderChip } from "../components/Chip.jsx";
import { Columns, Page } from "../components/Page.jsx";
import { QueryView } from "../components/QueryView.jsx";
import { Timeline, actionEvent } from "../components/Timeline.jsx";
import { EMBLEMS } from "../components/emblems.js";
import { useOffice } from "../hooks/useOffice.js";
import { t } from "../locales/index.js";
import { ProviderFacts } from "./provider/ProviderFacts.jsx";
import { WalletCard } from "./provider/WalletCard.jsx";

const DECISIONS = {
	pending: [
		{ name: "turn_down", call: "turn-down", variant: "danger" },
		{ name: "approve", call: "approve", variant: "primary" },
	],
	approved: [{ name: "suspend", call: "suspend", variant: "danger" }],
	suspended: [{ name: "reinstate", call: "reinstate", variant: "primary" }],
};

const headOf = provider => ({
	title: provider.businessName,
	chip: <ProviderChip provider={provider} />,
	hint: t(`providerKind.${provider.kind}`),
	actions: (
		<>
			<Button to={`/requests?search=${encodeURIComponent(provider.phone)}`}>
				{t("provider.requests")}
			</Button>
			{DECISIONS[provider.status].map(({ call, ...decision }) => (
				<ActionButton
					key={call}
					path={`/providers/${provider.id}/${call}`}
					words={{ subject: provider.businessName }}
					{...decision}
				/>
			))}
		</>
	),
});

const Record = ({ provider }) => {
	const { id, status, statusReason: reason, createdAt, actions } = provider;
	const applied = { ...EMBLEMS.pending, title: t("provider.joined"), at: createdAt };
	return (
		<>
			{reason && (
				<Banner tone="amber">{t(`provider.reason.${status}`, { reason })}</Banner>
			)}
			<Columns side={<ProviderFacts provider={provider} />}>
				<Card title={t("provider.history")}>
					<Timeline events={[applied, ...actions.map(actionEvent)]} />
				</Card>
				<WalletCard providerId={id} />
			</Columns>
		</>
	);
};

export const ProviderPage = () => {
	const query = useOffice(`/providers/${encodeURIComponent(useParams().id)}`);
	return (
		<Page title={t("provider.title")} {...(query.data && headOf(query.data))}>
			<QueryView query={query}>{provider => <Record provider={provider} />}</QueryView>
		</Page>
	);
};
