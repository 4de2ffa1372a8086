import { BOOLEAN, DATE, INTEGER, TEXT, UUID, defineModel } from "./define.js";

/** One attempt to pay. Changed only under its request's lock. */
export const Payment = defineModel("payments", {
	id: { type: TEXT, primaryKey: true },
	requestId: UUID,
	state: TEXT,
	amount: INTEGER,
	currency: TEXT,
	cardRef: TEXT,
	rememberCard: BOOLEAN,
	checkoutUrl: TEXT,
	error: TEXT,
	createdAt: DATE,
	submittedAt: DATE,
});
