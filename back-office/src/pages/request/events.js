import { actionEvent } from "../../components/Timeline.jsx";
import { EMBLEMS } from "../../components/emblems.js";
import { formatActor, formatRefusal } from "../../locales/format.js";
import { t } from "../../locales/index.js";

const reasonFor = (status, { refusalReason, cancelReason }) => {
	if (status === "refused") return formatRefusal(refusalReason);
	return status === "cancelled" ? t(`cancelReason.${cancelReason}`) : null;
};

const caseEvents = ({ kind, openedBy, reason, createdAt, closedAt }) => {
	const words = { kind: t(`state.${kind}`) };
	const opened = {
		...EMBLEMS[kind],
		title: t("request.caseOpened", words),
		by: formatActor(openedBy?.fullName, openedBy?.role),
		words: reason,
		at: createdAt,
	};
	const closed = {
		...EMBLEMS.completed,
		title: t("request.caseClosed", words),
		at: closedAt,
	};
	return closedAt ? [opened, closed] : [opened];
};

/** What people and the server did to a request, for `Timeline`. */
export const eventsOf = request => [
	{
		...EMBLEMS.awaiting_payment,
		title: t("request.created"),
		by: formatActor(request.customer.fullName, "customer"),
		at: request.createdAt,
	},
	...request.actions.map(actionEvent),
	...request.moves.map(move => ({
		...EMBLEMS[move.status],
		title: t(`state.${move.status}`),
		by: formatActor(move.actorName, move.actor),
		words: reasonFor(move.status, request),
		at: move.createdAt,
	})),
	...request.cases.flatMap(caseEvents),
];
