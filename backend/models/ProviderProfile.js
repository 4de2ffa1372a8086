import { DataTypes } from "sequelize";
import { BOOLEAN, DATE, DOUBLE, INTEGER, TEXT, UUID, defineModel } from "./define.js";

export const ProviderProfile = defineModel("provider_profiles", {
	userId: { type: UUID, primaryKey: true },
	businessName: TEXT,
	kind: TEXT,
	vehicleTypes: DataTypes.ARRAY(TEXT),
	baseLat: DOUBLE,
	baseLng: DOUBLE,
	status: TEXT,
	statusReason: TEXT,
	available: BOOLEAN,
	busy: BOOLEAN,
	ratingSum: INTEGER,
	ratingCount: INTEGER,
	ratingAvg: DOUBLE,
	createdAt: DATE,
});

/** Takes the lock under which all of this provider's requests move. Null if unknown. */
export const lockProvider = userId =>
	ProviderProfile.findByPk(userId, { lock: "NO KEY UPDATE" });
