import { DATE, DOUBLE, TEXT, UUID, defineModel, uuidKey } from "./define.js";

export const Incident = defineModel("incidents", {
	id: uuidKey(),
	customerId: UUID,
	vehicleId: UUID,
	problemType: TEXT,
	note: TEXT,
	lat: DOUBLE,
	lng: DOUBLE,
	address: TEXT,
	createdAt: DATE,
});
