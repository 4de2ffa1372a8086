import { OPEN_STATUSES } from "#rules";
import { logger } from "../config/logger.js";
import { settings } from "../config/settings.js";
import { ApiError, providerUnavailable, wrongStatus } from "../errors.js";
import { GatewayError } from "../gateways/GatewayError.js";
import { QUEUES, enqueue } from "../gateways/jobs.js";
import { cancelPayment, createPayment, newServiceId } from "../gateways/payment.js";
import { Payment } from "../models/Payment.js";
import { User } from "../models/User.js";
import { FIRST_CHECK_SECONDS, canBeServed, recordPayment } from "./payments.js";
import { withOwnRequest } from "./requests.js";

/**
 * Whether the customer still wants to pay in the way of this open attempt. Consent to keep
 * the card is part of a checkout page, so a change of mind needs a new one. A choice that is
 * left out stays as it was.
 */
const stillWanted = (
	attempt,
	cardRef,
	{ newCard, rememberCard = attempt.rememberCard },
) => {
	if (attempt.cardRef) return attempt.cardRef === cardRef;
	return !(cardRef && newCard === false) && rememberCard === attempt.rememberCard;
};

/**
 * The request's one open attempt, stored before any call goes out, and what it is to this
 * call: "new", "resumed" or "unwanted". Null if the request has been paid.
 */
const claimAttempt = (user, id, choices) =>
	withOwnRequest(user, id, async request => {
		if (!OPEN_STATUSES.includes(request.status)) throw wrongStatus(request);
		if (request.paidAt) return null;

		const open = await Payment.findOne({ where: { requestId: id, state: "open" } });
		const servable = await canBeServed(request);
		const cardRef = choices.newCard ? null : (await User.findByPk(user.id)).cardRef;
		if (open && servable && stillWanted(open, cardRef, choices)) {
			return { attempt: await open.update({ submittedAt: request.now }), is: "resumed" };
		}
		if (open) return { attempt: open, is: "unwanted" };
		if (!servable) throw providerUnavailable();

		const attempt = await Payment.create({
			id: newServiceId(),
			requestId: id,
			state: "open",
			amount: request.price,
			currency: request.currency,
			cardRef,
			rememberCard: Boolean(choices.rememberCard) && !cardRef,
			createdAt: request.now,
			submittedAt: request.now,
		});
		enqueue(QUEUES.payment, attempt.id, FIRST_CHECK_SECONDS);
		return { attempt, is: "new" };
	});

const submit = (user, attempt) =>
	createPayment({
		...attempt.get(),
		customerId: user.id,
		returnUrl: `${settings.PUBLIC_URL}/payment-return`,
	});

// Where the service has not heard of the attempt, there is no page that could be paid, but a
// charge to a remembered card may still be on its way. That is left to the reconciling job.
const withdraw = async ({ id, cardRef }) =>
	(await cancelPayment(id)) ?? {
		id,
		state: cardRef ? "open" : "failed",
		checkoutUrl: null,
		error: null,
	};

const attemptPayment = async (user, id, choices, mayStartOver) => {
	const { attempt, is } = (await claimAttempt(user, id, choices)) ?? {};
	if (!attempt) return { checkoutUrl: null };

	const report = await (is === "unwanted" ? withdraw(attempt) : submit(user, attempt));
	// Success is left to the webhook, or failing that to the reconciling job.
	if (report.state === "succeeded") return { checkoutUrl: null };

	await recordPayment(report);
	if (report.state === "open") return { checkoutUrl: report.checkoutUrl };
	const isOldNews = is === "unwanted" || (is === "resumed" && !attempt.cardRef);
	if (isOldNews && mayStartOver) return attemptPayment(user, id, choices, false);
	throw new ApiError(
		402,
		"payment_declined",
		report.error ?? "The payment was declined.",
	);
};

/** Starts or resumes payment. A repeat goes out under the same id, so it cannot charge twice. */
export const pay = async (user, id, choices) => {
	try {
		return await attemptPayment(user, id, choices, true);
	} catch (error) {
		if (!(error instanceof GatewayError)) throw error;
		logger.warn({ err: error, requestId: id }, "a payment's outcome is unknown");
		throw new ApiError(
			503,
			"payment_unavailable",
			"The payment service did not answer. We are checking; you will not be charged twice.",
		);
	}
};
