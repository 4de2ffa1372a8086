import * as system from "../controllers/system.js";
import { PUBLIC, route } from "./wiring.js";

export const systemRoutes = [
	route("GET /health", PUBLIC, system.showHealth, {
		summary: "200 while the database answers",
	}),
	route("GET /config", PUBLIC, system.showConfig, {
		summary: "Read the settings that apps need",
	}),
	route("POST /webhooks/payment", PUBLIC, system.takeWebhook, {
		summary: "Take a signed event from the payment service",
		raw: true,
	}),
];
