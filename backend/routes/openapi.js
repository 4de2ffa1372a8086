import { readFileSync } from "node:fs";
import * as z from "zod";

const { version } = JSON.parse(
	readFileSync(new URL("../../package.json", import.meta.url)),
);

const errorSchema = z.object({
	error: z.looseObject({
		code: z.string(),
		message: z.string(),
		fields: z.record(z.string(), z.string()).optional(),
	}),
});

const toJsonSchema = schema => {
	const { $schema, ...described } = z.toJSONSchema(schema, { io: "input" });
	return described;
};

const asJson = schema => ({ "application/json": { schema } });

const describeParameters = ({ path, id, query = z.object({}) }) => {
	const { properties, required = [] } = toJsonSchema(query);
	const inQuery = Object.entries(properties).map(([name, schema]) => ({
		name,
		in: "query",
		required: required.includes(name),
		schema,
	}));
	const inPath = { name: "id", in: "path", required: true, schema: toJsonSchema(id) };
	return path.includes(":id") ? [inPath, ...inQuery] : inQuery;
};

const describeRoute = route => ({
	summary: route.summary,
	...(route.roles.length && {
		description: `Roles: ${route.roles.join(", ")}.`,
		security: [{ token: [] }],
	}),
	parameters: describeParameters(route),
	...(route.body && { requestBody: { content: asJson(toJsonSchema(route.body)) } }),
	responses: {
		[route.status]: { description: "Done." },
		default: {
			description: "Refused.",
			content: asJson({ $ref: "#/components/schemas/Error" }),
		},
	},
});

/** An OpenAPI 3.1 document, made from the declarations and schemas that check the calls. */
export const describeApi = routes => {
	const paths = {};
	for (const route of routes) {
		(paths[route.path.replace(":id", "{id}")] ??= {})[route.method] =
			describeRoute(route);
	}
	return {
		openapi: "3.1.0",
		info: { title: "Roadside", version, description: "Money is in integer minor units." },
		paths,
		components: {
			schemas: { Error: toJsonSchema(errorSchema) },
			securitySchemes: { token: { type: "http", scheme: "bearer" } },
		},
	};
};
