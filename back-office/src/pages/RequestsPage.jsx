import { REQUEST_STATUSES } from "@roadside/rules";
import { IoCarOutline } from "react-icons/io5";
import { Link } from "react-router";
import { Card, Detail } from "../components/Card.jsx";
import { Chip } from "../components/Chip.jsx";
import { ListPage } from "../components/ListPage.jsx";
import { Table } from "../components/Table.jsx";
import { formatMoney, formatRequestName, formatTime } from "../locales/format.js";
import { t } from "../locales/index.js";

const COLUMNS = [
	{
		title: t("request.title"),
		cell: request => (
			<>
				<Link to={request.id}>{formatRequestName(request)}</Link>
				<Detail>{formatTime(request.createdAt)}</Detail>
			</>
		),
	},
	{
		title: t("request.customer"),
		cell: ({ customer }) => (
			<>
				{customer.fullName}
				<Detail>{customer.phone}</Detail>
			</>
		),
	},
	{
		title: t("request.provider"),
		cell: ({ provider }) => (
			<>
				{provider.businessName}
				<Detail>{provider.phone}</Detail>
			</>
		),
	},
	{ title: t("list.status"), cell: ({ status }) => <Chip state={status} /> },
	{
		title: t("request.price"),
		cell: ({ price, currency }) => formatMoney(price, currency),
		numeric: true,
	},
];

export const RequestsPage = () => (
	<ListPage
		name="requests"
		emptyIcon={IoCarOutline}
		choice={{ name: "status", label: t("list.status"), states: REQUEST_STATUSES }}
		searchLabel={t("requests.search")}
	>
		{requests => (
			<Card>
				<Table label={t("requests.title")} columns={COLUMNS} rows={requests} />
			</Card>
		)}
	</ListPage>
);
