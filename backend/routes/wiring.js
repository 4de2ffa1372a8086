import { Router } from "express";
import { idField } from "#rules";
import { allowRoles, limitRate } from "../middleware/access.js";
import { jsonBody, rawBody } from "../middleware/bodies.js";
import { checkPathId, validate } from "../middleware/validate.js";

export const PUBLIC = [];
export const CUSTOMER = ["customer"];
export const PROVIDER = ["provider"];
export const OPERATOR = ["operator"];
export const PARTIES = [...CUSTOMER, ...PROVIDER];
export const SIGNED_IN = [...PARTIES, ...OPERATOR];

/**
 * Declares one call, for the router and the API description alike. The controller gets
 * `(req, res)` and returns the JSON answer. Options: `summary`, `body` or `query` (a zod
 * schema), `raw` (the body as bytes), `id` (the schema of `:id`), `limit` and `status`.
 */
export const route = (call, roles, controller, options) => {
	const [method, path] = call.split(" ");
	return {
		method: method.toLowerCase(),
		path,
		roles,
		controller,
		status: 200,
		id: idField,
		...options,
	};
};

const respond =
	({ controller, status }) =>
	async (req, res) => {
		res.status(status);
		const answer = await controller(req, res);
		if (status === 204) res.end();
		else if (!res.headersSent) res.json(answer);
	};

export const buildRouter = routes => {
	const router = Router();
	for (const declared of routes) {
		const { method, path, roles, limit, id, raw, body, query } = declared;
		const steps = [
			roles.length && allowRoles(roles),
			limit && limitRate(limit),
			path.includes(":id") && checkPathId(id),
			raw && rawBody,
			body && [jsonBody, validate("body", body)],
			query && validate("query", query),
		];
		router[method](path, steps.filter(Boolean), respond(declared));
	}
	return router;
};
