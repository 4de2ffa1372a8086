import { Card } from "../../components/Card.jsx";
import { Chip } from "../../components/Chip.jsx";
import { Table } from "../../components/Table.jsx";
import { formatInstant } from "../../locales/format.js";
import { t } from "../../locales/index.js";

const deliveryOf = ({ readAt, textedAt }) => {
	if (readAt) return "delivered";
	return textedAt ? "texted" : "undelivered";
};

const COLUMNS = [
	{
		title: t("notifications.news"),
		cell: ({ kind }) => t([`notifications.${kind}`, `state.${kind}`]),
	},
	{ title: t("notifications.to"), cell: ({ recipient }) => t(`request.${recipient}`) },
	{ title: t("notifications.sent"), cell: ({ sentAt }) => formatInstant(sentAt) },
	{ title: t("notifications.delivery"), cell: sent => <Chip state={deliveryOf(sent)} /> },
];

export const NotificationsCard = ({ notifications }) => (
	<Card title={t("notifications.title")}>
		<Table
			label={t("notifications.title")}
			columns={COLUMNS}
			rows={notifications}
			empty={t("notifications.none")}
		/>
	</Card>
);
