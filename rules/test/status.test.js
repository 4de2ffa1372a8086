import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	OPEN_STATUSES,
	REQUEST_STATUSES,
	canMove,
	isAnswerOverdue,
	unservedCause,
} from "../index.js";

const ACTORS = ["customer", "provider", "operator", "system"];

const movesFrom = from =>
	ACTORS.flatMap(actor =>
		REQUEST_STATUSES.filter(to => canMove(actor, from, to)).map(to => ({ actor, to })),
	);

const walk = choices => {
	const path = [{ to: "awaiting_payment" }];
	for (const choice of choices) {
		const moves = movesFrom(path.at(-1).to);
		if (moves.length) path.push(moves[choice % moves.length]);
	}
	return path;
};

test("every possible life of a request ends, and skips no step", () => {
	const needs = {
		received: "paid",
		accepted: "received",
		arrived: "accepted",
		completed: "arrived",
	};
	const only = {
		paid: "system",
		accepted: "provider",
		arrived: "customer",
		completed: "provider",
		refunded: "system",
	};
	fc.assert(
		fc.property(fc.array(fc.nat(), { minLength: 10 }), choices => {
			const path = walk(choices);
			const statuses = path.map(step => step.to);
			assert.equal(statuses.at(-1), "refunded");
			assert.equal(new Set(statuses).size, statuses.length);
			path.forEach(({ actor, to }, index) => {
				if (needs[to]) assert.equal(statuses[index - 1], needs[to]);
				if (only[to]) assert.equal(actor, only[to]);
			});
			assert.equal(statuses.filter(status => !OPEN_STATUSES.includes(status)).length, 2);
		}),
		{ seed: 20270106, numRuns: 2000 },
	);
});

test("a customer cancels alone only before acceptance", () => {
	const from = REQUEST_STATUSES.filter(status =>
		canMove("customer", status, "cancelled"),
	);
	assert.deepEqual(from, ["awaiting_payment", "paid", "received"]);
});

test("an answer is overdue from the deadline on", () => {
	const request = { status: "received", answerBy: "2027-01-06T10:05:00.000Z" };
	assert.equal(isAnswerOverdue(request, "2027-01-06T10:04:59.999Z"), false);
	assert.equal(isAnswerOverdue(request, request.answerBy), true);
	assert.equal(
		isAnswerOverdue({ ...request, status: "accepted" }, request.answerBy),
		false,
	);
});

test("the cause stays known after the refund", () => {
	assert.equal(unservedCause({ status: "refunded", expiredAt: new Date(0) }), "expired");
	assert.equal(unservedCause({ status: "refunded", completedAt: new Date(0) }), null);
});
