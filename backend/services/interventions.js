import { inTransaction } from "../config/database.js";
import { notFound, wrongStatus } from "../errors.js";
import { closeCase, closeCases, readCase } from "../models/Case.js";
import { insertAction } from "../models/OperatorAction.js";
import { Refund } from "../models/Refund.js";
import { lockRequest } from "../models/ServiceRequest.js";
import { announce } from "./announcements.js";
import { move, orderRefund } from "./lifecycle.js";

// A failed refund is not among them: only the money's return ends that.
const ANSWERED_BY_REFUND = ["cancellation", "dispute", "stuck"];

/** Runs `act` on the locked request, and records the action if `act` says that it acted. */
const intervene = (operator, requestId, action, reason, act) =>
	inTransaction(async () => {
		const request = await lockRequest(requestId);
		if (!request) throw notFound("request");
		if (await act(request)) await insertAction(operator, { action, requestId, reason });
	});

const announceClosedCase = request => {
	announce(request, "customer", "case_closed");
	if (request.paidAt) announce(request, "provider", "case_closed");
};

/** Ends an open request and returns whatever was paid. `reason` is the note on its cases. */
export const cancelAndRefund = (operator, id, reason) =>
	intervene(operator, id, "cancel", reason, async request => {
		if (request.cancelledAt) return false;
		await move(request, "cancelled", operator, { cancelReason: "operator" });
		await closeCases(id, ANSWERED_BY_REFUND, reason);
		return true;
	});

/** The job stays completed, and its earning stands, until the payment service confirms. */
export const refundCompletedJob = (operator, id, reason) =>
	intervene(operator, id, "refund", reason, async request => {
		if (!request.completedAt) throw wrongStatus(request);
		if (await Refund.findByPk(request.paymentRef)) return false;
		await orderRefund(request);
		const closed = await closeCases(id, ANSWERED_BY_REFUND, reason);
		if (closed.length) announceClosedCase(request);
		return true;
	});

/** Closes one case and leaves its request as it is. Gives the request's id. */
export const dismissCase = async (operator, id, note) => {
	const found = await readCase(id);
	if (!found) throw notFound("case");
	await intervene(operator, found.requestId, "dismiss", note, async request => {
		if (!(await closeCase(id, note))) return false;
		announceClosedCase(request);
		return true;
	});
	return found.requestId;
};
