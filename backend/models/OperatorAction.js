import { DATE, TEXT, UUID, defineModel, serialKey } from "./define.js";

export const OperatorAction = defineModel("operator_actions", {
	id: serialKey(),
	operatorId: UUID,
	action: TEXT,
	providerId: UUID,
	requestId: UUID,
	reason: TEXT,
	createdAt: DATE,
});
