import { DATE, INTEGER, TEXT, UUID, defineModel, uuidKey } from "./define.js";

export const Vehicle = defineModel("vehicles", {
	id: uuidKey(),
	ownerId: UUID,
	type: TEXT,
	make: TEXT,
	model: TEXT,
	plate: TEXT,
	colour: TEXT,
	year: INTEGER,
	createdAt: DATE,
	deletedAt: DATE,
});
