import assert from "node:assert/strict";
import { test } from "node:test";
import { authenticate } from "../services/sessions.js";
import { startTestServer } from "./support/server.js";

const app = await startTestServer();

test("tokens that are checked at the same moment each get their own answer", async () => {
	const [first, gone, last] = await Promise.all(
		[1, 2, 3].map(() => app.signUp("customer")),
	);
	await gone.post("/auth/sign-out");

	const outcomes = await Promise.allSettled(
		[first, gone, last, gone, first].map(({ token }) => authenticate(token)),
	);
	assert.deepEqual(
		outcomes.map(({ value, reason }) => value?.id ?? reason.status),
		[first.id, 401, last.id, 401, first.id],
	);
});
