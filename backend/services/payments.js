import { inTransaction } from "../config/database.js";
import { logger } from "../config/logger.js";
import { settings } from "../config/settings.js";
import { GatewayError } from "../gateways/GatewayError.js";
import { cancelPayment, fetchPayment } from "../gateways/payment.js";
import { Payment } from "../models/Payment.js";
import { findOffer } from "../models/ProviderListing.js";
import { readDetail } from "../models/RequestDetail.js";
import { lockRequest, readNeed, savePaymentRef } from "../models/ServiceRequest.js";
import { User } from "../models/User.js";
import { SYSTEM, applyDeadline, move, orderRefund } from "./lifecycle.js";

export const FIRST_CHECK_SECONDS = 3;

// Longer than any call to the payment service can be under way.
const NEVER_ARRIVED_SECONDS = 20;

// A failed payment can still succeed later, and its webhook can be lost.
const WATCH_FAILED_SECONDS = 24 * 3600;

// The longest that a paying customer waits when the webhook does not come.
const CUSTOMER_WAITS_SECONDS = 15;

const LONGEST_WAIT_SECONDS = 3600;

/** The longer something has been undecided, the less often the service is asked. */
export const nextCheckSeconds = age =>
	Math.min(Math.max(age / 5, 2), LONGEST_WAIT_SECONDS);

export const canBeServed = async request =>
	Boolean(await findOffer(request.providerId, await readNeed(request.id)));

export const isSameSum = (payment, report) =>
	payment.amount === report.amount && payment.currency === report.currency;

/** Runs `act(request, row)` on a payment or refund as it stands under its request's lock. */
export const underRequestLock = (row, act) =>
	inTransaction(async () => act(await lockRequest(row.requestId), await row.reload()));

/** Money has been taken: it either pays for the request or goes back. */
const placeMoney = async (request, payment) => {
	await applyDeadline(request);
	if (request.paymentRef) return orderRefund(request, payment.id);

	request.paymentRef = payment.id;
	if (request.status === "cancelled") {
		await savePaymentRef(request);
		return orderRefund(request);
	}
	if (!(await canBeServed(request))) {
		return move(request, "cancelled", SYSTEM, { cancelReason: "provider_unavailable" });
	}
	const answerBy = new Date(+request.now + settings.ANSWER_TIMEOUT_SECONDS * 1000);
	return move(request, "paid", SYSTEM, { answerBy });
};

const recordSuccess = async (request, payment, report) => {
	const { amount, currency, cardRef, cardLast4 } = report;
	if (!isSameSum(payment, report)) {
		const error = "The wrong amount was taken, and is being returned.";
		await payment.update({ state: "succeeded", amount, currency, error });
		return orderRefund(request, payment.id);
	}
	await payment.update({ state: "succeeded", error: null });
	if (payment.rememberCard && cardRef) {
		await User.update({ cardRef, cardLast4 }, { where: { id: request.customerId } });
	}
	return placeMoney(request, payment);
};

/**
 * Applies what the payment service says of an attempt. An attempt only moves forward, from
 * open to failed to succeeded, so reports may repeat or come in any order.
 */
export const recordPayment = async report =>
	underRequestLock(await Payment.findByPk(report.id), async (request, payment) => {
		if (payment.state === "succeeded") return;
		if (report.state === "succeeded") await recordSuccess(request, payment, report);
		else if (payment.state === "open") {
			await payment.update({
				state: report.state,
				error: report.error,
				checkoutUrl: report.checkoutUrl,
			});
		}
	});

const recordNeverArrived = (payment, askedAt) =>
	underRequestLock(payment, async () => {
		if (
			payment.state === "open" &&
			askedAt - payment.submittedAt > NEVER_ARRIVED_SECONDS * 1000
		) {
			const error = "The payment service could not be reached. Nothing was charged.";
			await payment.update({ state: "failed", error });
		}
	});

/** The job behind every attempt: asks the service until it has settled. Gives the next wait. */
export const reconcilePayment = async id => {
	const payment = await Payment.findByPk(id);
	if (payment.state === "succeeded") return null;

	const { status, serverTime } = await readDetail(payment.requestId);
	const age = (serverTime - payment.createdAt) / 1000;
	try {
		const unwanted = payment.state === "open" && status !== "awaiting_payment";
		const report = await (unwanted ? cancelPayment(id) : fetchPayment(id));
		await (report ? recordPayment(report) : recordNeverArrived(payment, serverTime));
		if (report?.state === "succeeded") return null;
		const mayStillLand =
			payment.state === "open" || (report?.state === "open" && !report.checkoutUrl);
		if (!mayStillLand && age > WATCH_FAILED_SECONDS) return null;
	} catch (error) {
		if (!(error instanceof GatewayError)) throw error;
		logger.warn({ err: error, paymentId: id }, "a payment could not be checked");
	}
	const wait = nextCheckSeconds(age);
	return status === "awaiting_payment" ? Math.min(wait, CUSTOMER_WAITS_SECONDS) : wait;
};
