import { vehicleChangeSchema, vehicleSchema } from "#rules";
import * as vehicles from "../controllers/vehicles.js";
import { CUSTOMER, route } from "./wiring.js";

export const vehicleRoutes = [
	route("GET /vehicles", CUSTOMER, vehicles.list, { summary: "List my vehicles" }),
	route("POST /vehicles", CUSTOMER, vehicles.add, {
		summary: "Add a vehicle",
		body: vehicleSchema,
		limit: "writesByUser",
		status: 201,
	}),
	route("PATCH /vehicles/:id", CUSTOMER, vehicles.change, {
		summary: "Change a vehicle",
		body: vehicleChangeSchema,
	}),
	route("DELETE /vehicles/:id", CUSTOMER, vehicles.remove, {
		summary: "Delete a vehicle that is on no open request",
		status: 204,
	}),
];
