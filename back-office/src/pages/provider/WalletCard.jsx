import { Link } from "react-router";
import { Card } from "../../components/Card.jsx";
import { Pager } from "../../components/Pager.jsx";
import { QueryView } from "../../components/QueryView.jsx";
import { Table } from "../../components/Table.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { useOffice } from "../../hooks/useOffice.js";
import { formatMoney, formatTime } from "../../locales/format.js";
import { t } from "../../locales/index.js";

const columnsIn = currency => [
	{
		title: t("provider.job"),
		cell: ({ requestId, problemType }) => (
			<Link to={`/requests/${requestId}`}>{t(`problem.${problemType}`)}</Link>
		),
	},
	{ title: t("money.entry"), cell: ({ kind }) => t(`money.${kind}`) },
	{ title: t("money.when"), cell: ({ createdAt }) => formatTime(createdAt) },
	{
		title: t("money.amount"),
		cell: ({ amount }) => formatMoney(amount, currency),
		numeric: true,
	},
];

export const WalletCard = ({ providerId }) => {
	const query = useOffice(`/providers/${providerId}/wallet`, useFilters().filters);
	return (
		<Card title={t("provider.wallet")}>
			<QueryView query={query}>
				{({ items, currency }) => (
					<Table
						label={t("provider.wallet")}
						columns={columnsIn(currency)}
						rows={items}
						empty={t("provider.noEntries")}
					/>
				)}
			</QueryView>
			<Pager nextCursor={query.data?.nextCursor} />
		</Card>
	);
};
