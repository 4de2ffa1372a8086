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

/** The request's one open attempt, stored before any call goes out. Null if already paid. */
const claimAttempt = (user, id, { rememberCard, newCard }) =>
	withOwnRequest(user, id, async request => {
		if (!OPEN_STATUSES.includes(request.status)) throw wrongStatus(request);
		if (request.paidAt) return null;

		const open = await Payment.findOne({ where: { requestId: id, state: "open" } });
		// A card that may already have been charged must be followed to its end.
		if (!open?.cardRef && !(await canBeServed(request))) throw providerUnavailable();
		if (open)
			return { attempt: await open.update({ submittedAt: request.now }), resumed: true };

		const cardRef = newCard ? null : (await User.findByPk(user.id)).cardRef;
		const attempt = await Payment.create({
			id: newServiceId(),
			requestId: id,
			state: "open",
			amount: request.price,
			currency: request.currency,
			cardRef,
			rememberCard: Boolean(rememberCard) && !cardRef,
			createdAt: request.now,
			submittedAt: request.now,
		});
		enqueue(QUEUES.payment, attempt.id, FIRST_CHECK_SECONDS);
		return { attempt, resumed: false };
	});

const submit = (user, attempt) =>
	createPayment({
		...attempt.get(),
		customerId: user.id,
		returnUrl: `${settings.PUBLIC_URL}/payment-return`,
	});

/** Consent to keep the card is part of a checkout page, so a change of mind needs a new one. */
const consentChanged = (attempt, { rememberCard = attempt.rememberCard }) =>
	!attempt.cardRef && rememberCard !== attempt.rememberCard;

const attemptPayment = async (user, id, choices, mayStartOver) => {
	const { attempt, resumed } = (await claimAttempt(user, id, choices)) ?? {};
	if (!attempt) return { checkoutUrl: null };

	const withdrawn = consentChanged(attempt, choices)
		? await cancelPayment(attempt.id)
		: null;
	const report = withdrawn ?? (await submit(user, attempt));
	// Success is left to the webhook, or failing that to the reconciling job.
	if (report.state === "succeeded") return { checkoutUrl: null };

	await recordPayment(report);
	if (report.state === "open") return { checkoutUrl: report.checkoutUrl };
	if (resumed && mayStartOver && (!attempt.cardRef || choices.newCard)) {
		return attemptPayment(user, id, choices, false);
	}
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
