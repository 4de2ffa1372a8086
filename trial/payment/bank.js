import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { openJournal } from "../journal.js";
import { Rejection } from "./Rejection.js";

const AWAITING_CUSTOMER = ["requires_payment_method", "requires_customer_action"];
const SETTLE_CHECK_MS = 100;

/** What each answer on the checkout page makes of a payment. */
export const OUTCOMES = {
	approve: "succeeded",
	approve_once: "succeeded",
	decline: "failed",
	process: "processing",
};

/** A declined payment can still be approved, as at Hyperswitch. */
export const isUndecided = ({ status }) => !["succeeded", "cancelled"].includes(status);

const found = (record, name) => {
	if (record) return record;
	throw new Rejection(404, "HE_02", `${name} does not exist in our records`);
};

/** The stand-in's money. `announce(kind, record)` hears of each payment or refund settled. */
export const openBank = ({ dataDir, faults, announce }) => {
	const [payments, refunds, cards] = ["payments", "refunds", "cards"].map(name =>
		openJournal(join(dataDir, `${name}.jsonl`)),
	);
	const journals = { payment: payments, refund: refunds };
	const pending = new Map();

	const save = (kind, record) => {
		journals[kind].set(record.id, record);
		if (record.settlesAs) pending.set(record.id, [kind, record]);
		else pending.delete(record.id);
		if (["succeeded", "failed", "cancelled"].includes(record.status)) {
			announce(kind, record);
		}
		return record;
	};

	const settleDue = () => {
		for (const [kind, { settlesAs, ...record }] of pending.values()) {
			if (Date.now() - record.createdAt < faults.current.settleMs) continue;
			save(kind, { ...record, status: settlesAs });
		}
	};
	for (const [kind, journal] of Object.entries(journals)) {
		for (const record of journal.all()) {
			if (record.settlesAs) pending.set(record.id, [kind, record]);
		}
	}
	const timer = setInterval(settleDue, SETTLE_CHECK_MS);

	const payment = id => found(payments.get(id), "Payment");
	const refundsOf = ({ refundIds }) => refundIds.map(refunds.get).filter(Boolean);
	const sumOfRefunds = (paid, statuses) =>
		refundsOf(paid)
			.filter(({ status }) => statuses.includes(status))
			.reduce((sum, { amount }) => sum + amount, 0);

	const chargeRemembered = ({ cardId, customerId }) => {
		const card = cards.get(cardId);
		found(card?.customerId === customerId && card, "Payment method");
		const { last4 } = card;
		if (faults.strikes("challengeRemembered")) {
			return { last4, status: "requires_customer_action" };
		}
		const status =
			card.declines || faults.strikes("declineRemembered") ? "failed" : "succeeded";
		return faults.strikes("pendingCharge")
			? { last4, status: "processing", settlesAs: status }
			: { last4, status };
	};

	const createPayment = order => {
		if (payments.get(order.id)) {
			throw new Rejection(400, "HE_01", "The payment already exists in our records");
		}
		return save("payment", {
			...order,
			createdAt: Date.now(),
			refundIds: [],
			...(order.cardId ? chargeRemembered(order) : { status: AWAITING_CUSTOMER[0] }),
		});
	};

	const enterCard = ({ remember, customerId }, declines) => {
		const last4 = declines ? "0341" : "4242";
		if (!remember) return { last4 };
		const cardId = `pm_${randomUUID()}`;
		cards.set(cardId, { customerId, last4, declines });
		return { last4, cardId };
	};

	const checkOut = (id, outcome) => {
		if (!Object.hasOwn(OUTCOMES, outcome)) {
			const names = Object.keys(OUTCOMES).join(", ");
			throw new Rejection(422, "IR_06", `outcome must be one of ${names}`);
		}
		const { settlesAs, ...before } = payment(id);
		const status = OUTCOMES[outcome];
		if (!isUndecided(before) || status === before.status) return before;
		const card =
			status === "succeeded" && before.hosted
				? enterCard(before, outcome === "approve_once")
				: {};
		return save("payment", { ...before, ...card, status });
	};

	const cancelPayment = id => {
		const before = payment(id);
		if (!AWAITING_CUSTOMER.includes(before.status)) {
			throw new Rejection(400, "IR_14", `The payment has a status of ${before.status}`);
		}
		return save("payment", { ...before, status: "cancelled" });
	};

	const createRefund = ({ id, paymentId }) => {
		const paid = payment(paymentId);
		const { status, amount, currency, refundIds } = paid;
		if (status !== "succeeded") {
			throw new Rejection(400, "IR_14", `The payment has a status of ${status}`);
		}
		if (sumOfRefunds(paid, ["succeeded", "pending"]) > 0) {
			throw new Rejection(400, "IR_13", "The refund amount exceeds the amount captured");
		}
		if (refunds.get(id)) throw new Rejection(400, "HE_01", "Duplicate refund request");

		payments.set(paymentId, { ...paid, refundIds: [...new Set([...refundIds, id])] });
		const outcome = faults.strikes("failRefund") ? "failed" : "succeeded";
		const progress = faults.strikes("pendingRefund")
			? { status: "pending", settlesAs: outcome }
			: { status: outcome };
		const createdAt = Date.now();
		return save("refund", { id, paymentId, amount, currency, createdAt, ...progress });
	};

	return {
		payment,
		refund: id => found(refunds.get(id), "Refund"),
		refundsOf,
		createPayment,
		checkOut,
		cancelPayment,
		createRefund,
		list: payments.all,
		ledger: () =>
			payments.all().map(paid => ({
				requestId: paid.requestId,
				charged: paid.status === "succeeded" ? paid.amount : 0,
				refunded: sumOfRefunds(paid, ["succeeded"]),
			})),
		close: () => {
			clearInterval(timer);
			for (const journal of [payments, refunds, cards]) journal.close();
		},
	};
};
