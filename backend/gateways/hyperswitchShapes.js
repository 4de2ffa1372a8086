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

const checkoutUrlOf = ({ status, payment_link, next_action }) => {
	if (status === "requires_payment_method") return payment_link?.link;
	if (status === "requires_customer_action") {
		return next_action?.redirect_to_url ?? payment_link?.link;
	}
	return null;
};

const problemOf = (body, fallback) =>
	body.status === "failed" ? body.error_message || fallback : null;

/**
 * Hyperswitch's payment as ours. `amount` is what was captured once it has succeeded, and
 * `checkoutUrl` is set only while the customer must act. A failed payment can later succeed.
 */
export const toPayment = body => {
	const state = PAYMENT_STATES[body.status] ?? "open";
	return {
		id: body.payment_id,
		state,
		amount: state === "succeeded" ? (body.amount_received ?? body.amount) : body.amount,
		currency: body.currency,
		checkoutUrl: checkoutUrlOf(body) ?? null,
		error: problemOf(body, DECLINED),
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
	error: problemOf(body, "The refund failed."),
});
