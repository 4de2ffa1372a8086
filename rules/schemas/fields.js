import * as z from "zod";
import { messages } from "../messages.js";
import { LIMITS } from "../vocabulary.js";

// Control characters other than tabs and line ends, and halves of a surrogate pair.
const UNPRINTABLE = /[^\P{Cc}\t\r\n]|\p{Cs}/u;

const orRequired = message => ({
	error: ({ input }) =>
		input === undefined || input === null ? messages.required : message,
});

export const objectOf = shape => z.object(shape, messages.notObject);

export const stringField = (max = LIMITS.note) =>
	z
		.string(orRequired(messages.notText))
		.max(max, { error: messages.tooLong(max), abort: true });

const printable = max =>
	stringField(max)
		.trim()
		.refine(text => !UNPRINTABLE.test(text), messages.unprintable);

/** Kept as typed, less the spaces around it. */
export const textField = max => printable(max).min(1, messages.required);

/** Blank becomes null. Absent stays absent, so that a partial update leaves it alone. */
export const optionalTextField = max =>
	printable(max)
		.transform(text => text || null)
		.nullish();

export const choiceField = options =>
	z.enum(options, orRequired(messages.oneOf(options)));

export const booleanField = z.boolean(orRequired(messages.notBoolean));

export const idField = z.guid(orRequired(messages.id)).toLowerCase();

export const amountField = z
	.number(orRequired(messages.priceNotMinorUnits))
	.max(LIMITS.price, { error: messages.priceTooHigh, abort: true })
	.positive(messages.priceNotPositive)
	.int(messages.priceNotMinorUnits);

const degrees = (limit, message) =>
	z.number(message).min(-limit, message).max(limit, message);

export const latitudeField = degrees(90, messages.latitude);
export const longitudeField = degrees(180, messages.longitude);

// Coercion would read "" as 0, which is a real coordinate.
export const numberInQuery = (field, message) =>
	z
		.string(message)
		.trim()
		.regex(/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i, message)
		.transform(Number)
		.pipe(field);

export const pointQuerySchema = objectOf({
	lat: numberInQuery(latitudeField, messages.latitude),
	lng: numberInQuery(longitudeField, messages.longitude),
});

export const flagInQuery = z.stringbool({ error: messages.notBoolean }).optional();

/** A position in a table's running number, sent as a decimal string. */
export const serialField = message => z.string(message).regex(/^\d{1,18}$/, message);

export const pageQuerySchema = objectOf({
	cursor: serialField(messages.cursor).optional(),
});

/** Maps each field's dotted path to its first message, as the API's `fields` does. */
export const fieldErrors = error => {
	const fields = {};
	for (const { path, message } of error.issues)
		fields[path.join(".") || "body"] ??= message;
	return fields;
};
