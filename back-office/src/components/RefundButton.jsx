import { canMove } from "@roadside/rules";
import { formatMoney, formatRequestName } from "../locales/format.js";
import { ActionButton } from "./Actions.jsx";

const wayBackOf = ({ status, refundState }) => {
	if (canMove("operator", status, "cancelled")) return "cancel";
	return status === "completed" && !refundState ? "refund" : null;
};

/** The way to give this request's money back, if there still is one. */
export const RefundButton = ({ request }) => {
	const name = wayBackOf(request);
	if (!name) return null;
	const { id, price, providerNet, currency } = request;
	return (
		<ActionButton
			name={name}
			path={`/requests/${id}/${name}`}
			variant="danger"
			words={{
				subject: formatRequestName(request),
				price: formatMoney(price, currency),
				providerNet: formatMoney(providerNet, currency),
			}}
		/>
	);
};
