import * as z from "zod";
import { messages } from "../messages.js";
import { LIMITS, PROBLEM_TYPES } from "../vocabulary.js";
import {
	amountField,
	booleanField,
	choiceField,
	flagInQuery,
	idField,
	latitudeField,
	longitudeField,
	objectOf,
	optionalTextField,
	pageQuerySchema,
	serialField,
	textField,
} from "./fields.js";

export const incidentNoteSchema = objectOf({ note: optionalTextField(LIMITS.note) });

export const incidentSchema = incidentNoteSchema.extend({
	vehicleId: idField,
	problemType: choiceField(PROBLEM_TYPES),
	lat: latitudeField,
	lng: longitudeField,
});

export const bookingSchema = objectOf({
	incidentId: idField,
	providerId: idField,
	quotedPrice: amountField,
});

export const paySchema = objectOf({
	rememberCard: booleanField.optional(),
	newCard: booleanField.optional(),
});

export const optionalReasonSchema = objectOf({ reason: optionalTextField(LIMITS.note) });

/** A problem report, and the reason that an operator gives for an action. */
export const reasonSchema = objectOf({ reason: textField(LIMITS.note) });

export const requestsQuerySchema = pageQuerySchema.extend({
	open: flagInQuery,
	current: flagInQuery,
	incidentId: idField.optional(),
});

export const ratingSchema = objectOf({
	requestId: idField,
	stars: z.int(messages.stars).min(1, messages.stars).max(5, messages.stars),
	comment: optionalTextField(LIMITS.note),
});

export const notificationsQuerySchema = pageQuerySchema.extend({
	after: serialField(messages.id).optional(),
	unread: flagInQuery,
});
