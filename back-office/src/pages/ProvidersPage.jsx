import { PROVIDER_STATUSES } from "@roadside/rules";
import { IoConstructOutline } from "react-icons/io5";
import { Link } from "react-router";
import { Card, Detail } from "../components/Card.jsx";
import { ProviderChip } from "../components/Chip.jsx";
import { Contact } from "../components/Contact.jsx";
import { ListPage } from "../components/ListPage.jsx";
import { Table } from "../components/Table.jsx";
import { formatMoney, formatRating } from "../locales/format.js";
import { t } from "../locales/index.js";

const COLUMNS = [
	{
		title: t("provider.title"),
		cell: ({ id, businessName, kind }) => (
			<>
				<Link to={id}>{businessName}</Link>
				<Detail>{t(`providerKind.${kind}`)}</Detail>
			</>
		),
	},
	{
		title: t("provider.owner"),
		cell: ({ fullName, phone }) => <Contact name={fullName} phone={phone} />,
	},
	{ title: t("provider.rating"), cell: formatRating },
	{ title: t("list.status"), cell: provider => <ProviderChip provider={provider} /> },
	{
		title: t("provider.balance"),
		cell: ({ balance, currency }) => formatMoney(balance, currency),
		numeric: true,
	},
];

export const ProvidersPage = () => (
	<ListPage
		name="providers"
		emptyIcon={IoConstructOutline}
		choice={{ name: "status", label: t("list.status"), states: PROVIDER_STATUSES }}
		searchLabel={t("providers.search")}
	>
		{providers => (
			<Card>
				<Table label={t("providers.title")} columns={COLUMNS} rows={providers} />
			</Card>
		)}
	</ListPage>
);
