import { DATE, INTEGER, TEXT, UUID, defineModel } from "./define.js";

export const Rating = defineModel("ratings", {
	requestId: { type: UUID, primaryKey: true },
	stars: INTEGER,
	comment: TEXT,
	createdAt: DATE,
});
