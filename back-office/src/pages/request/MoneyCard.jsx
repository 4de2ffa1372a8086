import { Card, Detail } from "../../components/Card.jsx";
import { Chip } from "../../components/Chip.jsx";
import { Table } from "../../components/Table.jsx";
import { formatInstant, formatMoney, joinParts } from "../../locales/format.js";
import { t } from "../../locales/index.js";

const COLUMNS = [
	{
		title: t("money.entry"),
		cell: ({ kind, reference, failures, error }) => (
			<>
				{t(`money.${kind}`)}
				<Detail>{reference}</Detail>
				<Detail>
					{joinParts(failures && t("money.failures", { count: failures }), error)}
				</Detail>
			</>
		),
	},
	{ title: t("money.when"), cell: ({ createdAt }) => formatInstant(createdAt) },
	{ title: t("list.status"), cell: ({ state }) => <Chip state={state} /> },
	{
		title: t("money.amount"),
		cell: ({ amount, currency }) => formatMoney(amount, currency),
		numeric: true,
	},
];

// `reference` is the id to look for at the payment service. A refund returns a whole payment.
const rowsOf = ({ payments, refunds, walletEntries, currency }) =>
	[
		...payments.map(payment => ({ ...payment, kind: "payment", reference: payment.id })),
		...refunds.map(refund => ({
			...payments.find(({ id }) => id === refund.paymentId),
			...refund,
			kind: "refund",
			reference: refund.id,
		})),
		...walletEntries.map(entry => ({ ...entry, currency, state: "succeeded" })),
	].sort((a, b) => new Date(a.createdAt) - new Date(b.createdAt));

export const MoneyCard = ({ request }) => (
	<Card title={t("money.title")}>
		<Table
			label={t("money.title")}
			columns={COLUMNS}
			rows={rowsOf(request)}
			empty={t("money.none")}
		/>
	</Card>
);
