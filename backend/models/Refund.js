import { DATE, INTEGER, TEXT, UUID, defineModel } from "./define.js";

/** The return of one whole payment. Changed only under its request's lock. */
export const Refund = defineModel("refunds", {
	paymentId: { type: TEXT, primaryKey: true },
	requestId: UUID,
	serviceId: TEXT,
	state: TEXT,
	failures: INTEGER,
	refusals: INTEGER,
	error: TEXT,
	createdAt: DATE,
	settledAt: DATE,
});
