import { coarsePositionQuerySchema, pointQuerySchema, townsQuerySchema } from "#rules";
import * as places from "../controllers/places.js";
import { PUBLIC, SIGNED_IN, route } from "./wiring.js";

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
	route("GET /map/towns", SIGNED_IN, places.listTowns, {
		summary: "List well-spread towns to label a map with, largest first",
		query: townsQuerySchema,
		limit: "lookupsByUser",
	}),
	route("GET /map/land.json", PUBLIC, places.showLand, {
		summary: "Read the world's land, lakes, rivers and borders, as TopoJSON",
	}),
];
