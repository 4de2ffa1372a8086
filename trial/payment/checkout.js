import express from "express";
import { checkoutPage, noticePage } from "../pages/checkout.js";
import { isUndecided } from "./bank.js";
import { MERCHANT_ID } from "./shapes.js";

const PATH = `/payment_link/${MERCHANT_ID}/:id`;

const returnAddress = ({ returnUrl, id, status }) => {
	const url = new URL(returnUrl);
	url.searchParams.set("payment_id", id);
	url.searchParams.set("status", status);
	return url.href;
};

/** The page that a customer pays on. Its unguessable address is all that guards it. */
export const checkoutRouter = bank =>
	express
		.Router()
		.get(PATH, ({ params }, response) => {
			const payment = bank.payment(params.id);
			if (isUndecided(payment)) response.send(checkoutPage(payment));
			else response.redirect(303, returnAddress(payment));
		})
		.post(PATH, express.urlencoded(), ({ params, body }, response) =>
			response.redirect(303, returnAddress(bank.checkOut(params.id, body?.outcome))),
		)
		.use(({ status = 500, message }, _request, response, _next) =>
			response.status(status).send(noticePage(message)),
		);
