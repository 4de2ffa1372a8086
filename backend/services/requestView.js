import {
	BUSY_STATUSES,
	OPEN_STATUSES,
	REQUEST_STATUSES,
	distanceBetween,
	estimateArrival,
	stampOf,
} from "#rules";

const SHOWN = [
	"id",
	"incidentId",
	"providerId",
	"status",
	"price",
	"currency",
	"commission",
	"providerNet",
	...REQUEST_STATUSES.map(stampOf),
	"serverTime",
	"answerBy",
	"refundState",
	"refusalReason",
	"cancelReason",
	"incident",
	"vehicle",
	"rating",
	"case",
];

const describePayment = ({ paymentRef, lastPayment }) => {
	if (paymentRef) return { paymentState: "succeeded", paymentError: null };
	if (!lastPayment) return { paymentState: null, paymentError: null };
	if (lastPayment.state !== "open") {
		return {
			paymentState: "failed",
			paymentError: lastPayment.error ?? "The payment was not completed.",
		};
	}
	return {
		paymentState: lastPayment.atCheckout ? "checkout" : "processing",
		paymentError: null,
	};
};

/**
 * A request's detail row as one of its parties may see it. Phone numbers show only while
 * the job is in hand, and the customer follows the provider only while they are on the way.
 */
export const presentRequest = (row, role) => {
	const { status, customer, provider, incident } = row;
	const phoneOf = party => (BUSY_STATUSES.includes(status) ? party.phone : null);
	const tracked =
		role === "provider" ? OPEN_STATUSES.includes(status) : status === "accepted";
	const position = tracked ? row.providerPosition : null;
	const metres = position && Math.round(distanceBetween(position, incident));
	return {
		...Object.fromEntries(SHOWN.map(field => [field, row[field]])),
		...describePayment(row),
		customer: { firstName: customer.fullName.split(/\s/)[0], phone: phoneOf(customer) },
		provider: {
			...provider,
			phone: phoneOf(provider),
			lat: null,
			lng: null,
			...position,
		},
		distanceM: metres,
		etaMinutes: position && estimateArrival(metres),
	};
};
