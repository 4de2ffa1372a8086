import express from "express";
import * as z from "zod";
import { fieldErrors, normalisePhone } from "#rules";

const listOf = items => ({ items, nextCursor: null });

// An unescaped `+` arrives as a space.
const phoneIn = (query, country) => {
	const typed = String(query.phone ?? "").replace(/^ /, "+");
	return typed && (normalisePhone(typed, country) ?? typed);
};

/** The stand-ins' records and switches over HTTP. */
export const controlsRouter = ({ payments, sms, country }) =>
	express
		.Router()
		.get("/sms", ({ query }, response) =>
			response.json(listOf(sms.inbox(phoneIn(query, country)))),
		)
		.get("/ledger", (_request, response) => response.json(listOf(payments.ledger())))
		.put("/faults/payment", express.json(), ({ body }, response) =>
			response.json(payments.setFaults(body)),
		)
		.put("/faults/sms", express.json(), ({ body }, response) =>
			response.json(sms.setFaults(body)),
		)
		.use((error, _request, response, next) => {
			if (!(error instanceof z.ZodError)) return next(error);
			const message = "These faults cannot be set.";
			response
				.status(422)
				.json({ error: { code: "invalid", message, fields: fieldErrors(error) } });
		});
