import { settings } from "../config/settings.js";
import { joinUrl } from "./http.js";

const DECLINED = "The card was declined.";

// Every status that is not listed may still change.
const PAYMENT_STATES = {
	succeeded: "succeeded",
	partially_captured: "succeeded",
	failed: "failed",
	cancelled: "failed",
	cancelled_post_capture: "failed",
	expired: "failed",
};

// A remembered card that could not be used leaves the payment asking for another.
const statusOf = ({ status, off_session }) =>
	off_session && status === "requires_payment_method" ? "failed" : status;

// Only the answer to a create carries the link, and that answer can be lost.
const linkOf = ({ payment_link, merchant_id, payment_id }) =>
	payment_link?.link ??
	joinUrl(
		settings.PAYMENT_PUBLIC_URL || settings.PAYMENT_URL,
		`/payment_link/${merchant_id}/${payment_id}`,
	);

const checkoutUrlOf = (status, body) => {
	if (status === "requires_payment_method") return linkOf(body);
	if (status !== "requires_customer_action") return null;
	return body.next_action?.redirect_to_url ?? (body.off_session ? null : linkOf(body));
};

/**
 * Hyperswitch's payment as ours. `amount` is what was captured once it has succeeded, and
 * `checkoutUrl` is set only while the customer must act. A failed payment can later succeed.
 */
export const toPayment = body => {
	const status = statusOf(body);
	const state = PAYMENT_STATES[status] ?? "open";
	return {
		id: body.payment_id,
		state,
		amount: state === "succeeded" ? (body.amount_received ?? body.amount) : body.amount,
		currency: body.currency,
		checkoutUrl: checkoutUrlOf(status, body),
		error: status === "failed" ? body.error_message || DECLINED : null,
		cardRef: body.payment_method_id ?? null,
		cardLast4: body.payment_method_data?.card?.last4 ?? null,
	};
};

export const toRefund = body => ({
	id: body.refund_id,
	paymentId: body.payment_id,
	state: ["succeeded", "failed"].includes(body.status) ? body.status : "open",
	amount: body.amount,
	currency: body.currency,
	error: body.status === "failed" ? body.error_message || "The refund failed." : null,
});
