import { join } from "node:path";
import express from "express";
import { chance, createFaults } from "../faults.js";
import { openJournal } from "../journal.js";

// `fail` is Kannel's 503, which is worth a retry; `reject` is its 400, which is final.
const SMS_FAULTS = { fail: chance, reject: chance };

const cutPlain = text => {
	let room = 160;
	return [...text]
		.map(character => (/[\n\r -_a-~]/.test(character) ? character : "?"))
		.filter(character => (room -= "[\\]^{|}~".includes(character) ? 2 : 1) >= 0)
		.join("");
};

/** Kannel's `sendsms` over an inbox. Like Kannel, it cuts a long text without a word. */
export const openSmsStandIn = ({ dataDir, username, password }) => {
	const messages = openJournal(join(dataDir, "sms.jsonl"));
	const faults = createFaults(SMS_FAULTS);

	const receive = query => {
		if (query.username !== username || query.password !== password) {
			return [403, "Authorization failed for sendsms"];
		}
		if (faults.strikes("fail")) return [503, "Temporal failure, try again later."];
		if (faults.strikes("reject")) return [400, "Number(s) has/have been denied."];
		if (!query.to) return [400, "Missing receiver number, rejected"];
		if (!query.from) return [400, "Sender missing and no global set, rejected"];

		const whole = query.text ?? "";
		const text = query.coding === "2" ? whole.slice(0, 70) : cutPlain(whole);
		for (const to of query.to.split(" ").filter(Boolean)) {
			messages.set(messages.size(), { to, text });
		}
		return [202, "0: Accepted for delivery"];
	};

	return {
		api: express.Router().get("/cgi-bin/sendsms", ({ query }, response) => {
			const [status, text] = receive(query);
			response.status(status).type("text").send(text);
		}),
		handle: {
			setFaults: faults.set,
			/** `{ to, text }`, oldest first: those to one E.164 number, or all. */
			inbox: phone => messages.all().filter(({ to }) => !phone || to === phone),
		},
		close: messages.close,
	};
};
