import { optionalReasonSchema } from "#rules";
import * as operator from "../controllers/operator.js";
import { OPERATOR, route } from "./wiring.js";

export const operatorRoutes = [
	route("POST /operator/providers/:id/approve", OPERATOR, operator.decide("approve"), {
		summary: "Approve or reinstate a provider",
		body: optionalReasonSchema,
	}),
	route("POST /operator/providers/:id/suspend", OPERATOR, operator.decide("suspend"), {
		summary: "Suspend a provider, refunding their unanswered requests",
		body: optionalReasonSchema,
	}),
];
