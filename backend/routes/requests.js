import {
	bookingSchema,
	incidentNoteSchema,
	incidentSchema,
	optionalReasonSchema,
	paySchema,
	ratingSchema,
	reasonSchema,
	requestsQuerySchema,
} from "#rules";
import * as requests from "../controllers/requests.js";
import { CUSTOMER, PARTIES, PROVIDER, route } from "./wiring.js";

export const requestRoutes = [
	route("POST /incidents", CUSTOMER, requests.addIncident, {
		summary: "Report a breakdown",
		body: incidentSchema,
		limit: "writesByUser",
		status: 201,
	}),
	route("PATCH /incidents/:id", CUSTOMER, requests.changeIncident, {
		summary: "Change the note, while no paid request is open",
		body: incidentNoteSchema,
	}),
	route("POST /requests", CUSTOMER, requests.create, {
		summary: "Choose a provider at the listed price",
		body: bookingSchema,
		limit: "writesByUser",
		status: 201,
	}),
	route("GET /requests", PARTIES, requests.list, {
		summary: "List my requests, newest first",
		query: requestsQuerySchema,
	}),
	route("GET /requests/:id", PARTIES, requests.show, { summary: "Read a request" }),
	route("POST /requests/:id/pay", CUSTOMER, requests.pay, {
		summary: "Get a checkout address, or charge the remembered card",
		body: paySchema,
		limit: "paymentsByUser",
	}),
	route("POST /requests/:id/received", PROVIDER, requests.moveTo("received"), {
		summary: "Say that I have opened the request",
	}),
	route("POST /requests/:id/accept", PROVIDER, requests.moveTo("accepted"), {
		summary: "Take the job, refusing others that wait on me",
	}),
	route("POST /requests/:id/refuse", PROVIDER, requests.refuse, {
		summary: "Refuse the job, which refunds it",
		body: optionalReasonSchema,
	}),
	route("POST /requests/:id/arrived", CUSTOMER, requests.moveTo("arrived"), {
		summary: "Confirm that the provider has arrived",
	}),
	route("POST /requests/:id/complete", PROVIDER, requests.moveTo("completed"), {
		summary: "Finish the job and earn its net price",
	}),
	route("POST /requests/:id/cancel", PARTIES, requests.cancel, {
		summary: "Cancel for a refund or, once accepted, ask the operator to (202)",
		body: optionalReasonSchema,
		limit: "writesByUser",
	}),
	route("POST /requests/:id/report", PARTIES, requests.report, {
		summary: "Report a problem with an accepted job to the operator",
		body: reasonSchema,
		limit: "reportsByUser",
		status: 202,
	}),
	route("POST /ratings", CUSTOMER, requests.rate, {
		summary: "Rate a completed job, once",
		body: ratingSchema,
		status: 201,
	}),
];
