import { setTimeout as sleep } from "node:timers/promises";
import express from "express";
import * as z from "zod";
import { Rejection } from "./Rejection.js";
import { refundBody } from "./shapes.js";

const id = z.string().regex(/^[\w-]{1,64}$/);

const paymentRequest = z.object({
	payment_id: id,
	amount: z.int().positive(),
	currency: z.string().regex(/^[A-Z]{3}$/),
	customer_id: id,
	return_url: z.url({ protocol: /^https?$/ }),
	metadata: z.object({ request_id: z.string() }),
	payment_link: z.boolean().default(false),
	setup_future_usage: z.enum(["off_session", "on_session"]).optional(),
	recurring_details: z
		.object({ type: z.literal("payment_method_id"), data: z.string() })
		.optional(),
});

const refundRequest = z.object({ refund_id: id, payment_id: id });

const read = (schema, body) => {
	const { data, error } = schema.safeParse(body);
	if (error) throw new Rejection(400, "IR_06", z.prettifyError(error));
	return data;
};

const orderOf = sent => ({
	id: sent.payment_id,
	requestId: sent.metadata.request_id,
	customerId: sent.customer_id,
	amount: sent.amount,
	currency: sent.currency,
	returnUrl: sent.return_url,
	hosted: sent.payment_link,
	remember: sent.setup_future_usage === "off_session",
	cardId: sent.recurring_details?.data,
});

/** The part of Hyperswitch's v1 API that the payment gateway uses. */
export const paymentApi = ({ bank, faults, apiKey, describe }) => {
	const answer = act => async (request, response) => {
		if (faults.strikes("slow")) await sleep(faults.current.slowMs, null, { ref: false });
		if (request.get("api-key") !== apiKey) {
			throw new Rejection(401, "IR_01", "API key not provided or invalid API key used");
		}
		if (faults.strikes("fail")) throw new Rejection(500, "HE_00", "Something went wrong");
		const body = act(request);
		if (faults.strikes("loseReply")) request.socket.destroy();
		else response.json(body);
	};

	return express
		.Router()
		.use(express.json())
		.post(
			"/payments",
			answer(({ body }) =>
				describe(bank.createPayment(orderOf(read(paymentRequest, body))), {
					isNew: true,
				}),
			),
		)
		.get(
			"/payments/:id",
			answer(({ params }) => describe(bank.payment(params.id))),
		)
		.post(
			"/payments/:id/cancel",
			answer(({ params }) => describe(bank.cancelPayment(params.id))),
		)
		.post(
			"/refunds",
			answer(({ body }) => {
				const sent = read(refundRequest, body);
				return refundBody(
					bank.createRefund({ id: sent.refund_id, paymentId: sent.payment_id }),
				);
			}),
		)
		.get(
			"/refunds/:id",
			answer(({ params }) => refundBody(bank.refund(params.id))),
		)
		.use(({ status = 500, code = "HE_00", message }, _request, response, _next) => {
			const type = status < 500 ? "invalid_request" : "api";
			response.status(status).json({ error: { type, message, code } });
		});
};
