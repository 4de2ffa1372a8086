import { DATE, INTEGER, JSONB, TEXT, defineModel, uuidKey } from "./define.js";

export const PhoneCode = defineModel("phone_codes", {
	id: uuidKey(),
	phone: TEXT,
	purpose: TEXT,
	codeHash: TEXT,
	account: JSONB,
	tries: INTEGER,
	anonymousTries: INTEGER,
	sentAt: DATE,
});
