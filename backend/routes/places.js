import { coarsePositionQuerySchema, pointQuerySchema } from "#rules";
import * as places from "../controllers/places.js";
import { SIGNED_IN, route } from "./wiring.js";

export const placeRoutes = [
	route("GET /address", SIGNED_IN, places.showAddress, {
		summary: "Describe a point by its nearest town",
		query: pointQuerySchema,
		limit: "lookupsByUser",
	}),
	route("GET /coarse-position", SIGNED_IN, places.showCoarsePosition, {
		summary: "Estimate where the caller is",
		query: coarsePositionQuerySchema,
		limit: "lookupsByUser",
	}),
];
