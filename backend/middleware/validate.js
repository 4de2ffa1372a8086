import { fieldErrors } from "#rules";
import { invalid, notFound } from "../errors.js";

/** Sets `req.input` to the checked and normalised `query` or `body`. */
export const validate = (part, schema) => (req, _res, next) => {
	const { success, data, error } = schema.safeParse(req[part] ?? {});
	if (!success) throw invalid(fieldErrors(error));
	req.input = data;
	next();
};

/** An id of the wrong form names nothing, like any other unknown id. */
export const checkPathId = schema => (req, _res, next) => {
	const { success, data } = schema.safeParse(req.params.id);
	if (!success) throw notFound("item");
	req.params.id = data;
	next();
};
