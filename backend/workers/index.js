import { QUEUES } from "../gateways/jobs.js";
import { textDecision } from "../services/approvals.js";
import { keepHouse } from "../services/housekeeping.js";
import { enforceDeadline } from "../services/lifecycle.js";
import {
	promptCatchUp,
	queueDueTexts,
	textIfUnheard,
} from "../services/notifications.js";
import { reconcilePayment } from "../services/payments.js";
import { settleRefund } from "../services/refunds.js";
import { disconnectEndedSessions } from "../services/sessions.js";
import { workQueue } from "./queue.js";
import { repeat } from "./repeat.js";

// These mostly wait on the payment service, and slow ones must not keep a new one waiting.
const PAYMENT_JOBS_AT_ONCE = 500;

/** Gives the function that stops them, once the work in hand is done. */
export const startWorkers = () => {
	const workers = [
		workQueue(QUEUES.deadline, enforceDeadline),
		workQueue(QUEUES.payment, reconcilePayment, PAYMENT_JOBS_AT_ONCE),
		workQueue(QUEUES.refund, settleRefund, PAYMENT_JOBS_AT_ONCE),
		workQueue(QUEUES.text, textIfUnheard),
		repeat("the search for due texts", 500, queueDueTexts),
		workQueue(QUEUES.decision, textDecision),
		repeat("the catch-up prompt", 3000, promptCatchUp),
		repeat("the socket check", 15_000, disconnectEndedSessions),
		repeat("housekeeping", 60_000, keepHouse),
	];
	return () => Promise.allSettled(workers.map(worker => worker.stop()));
};
