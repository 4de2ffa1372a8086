import { DataTypes } from "sequelize";
import { sqlOne } from "../config/database.js";
import { DATE, TEXT, UUID, defineModel, uuidKey } from "./define.js";

export const User = defineModel("users", {
	id: uuidKey(),
	authId: { type: UUID, defaultValue: DataTypes.UUIDV4 },
	role: TEXT,
	fullName: TEXT,
	phone: TEXT,
	passwordHash: TEXT,
	pushEndpoint: TEXT,
	cardRef: TEXT,
	cardLast4: TEXT,
	createdAt: DATE,
});

/** The user as they may see themselves. */
export const readOwnUser = id =>
	sqlOne(
		`SELECT id, role, full_name, phone, push_endpoint, created_at,
			EXISTS (SELECT FROM vehicles WHERE owner_id = $1) AS has_saved_vehicle,
			EXISTS (SELECT FROM provider_profiles WHERE user_id = $1) AS has_provider_profile,
			CASE WHEN card_ref IS NOT NULL THEN json_build_object('last4', card_last4) END
				AS remembered_card
		FROM users WHERE id = $1`,
		[id],
	);
