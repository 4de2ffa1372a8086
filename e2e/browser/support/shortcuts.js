// What lets a browser test pass the server's time, so that it neither waits nor races it.
import express from "express";
import { sqlOne } from "../../../backend/config/database.js";
import { settings } from "../../../backend/config/settings.js";
import { ageRequest, runJobs } from "../../../backend/test/support/money.js";

export const shortcuts = express
	.Router()
	.post("/test/requests/:id/outlast-answer", async ({ params }, response) => {
		await ageRequest(params, settings.ANSWER_TIMEOUT_SECONDS);
		await runJobs(params.id);
		response.end();
	})
	.post("/test/requests/:id/retry-refund", async ({ params }, response) => {
		const refund = await sqlOne("SELECT * FROM refunds WHERE request_id = $1", [
			params.id,
		]);
		await runJobs(refund.paymentId);
		response.end();
	});
