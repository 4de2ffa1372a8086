import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { eventually } from "../../e2e/support/processes.js";
import { inTransaction, sql } from "../config/database.js";
import { announce } from "../services/announcements.js";
import { queueDueTexts, textIfUnheard } from "../services/notifications.js";
import { assertRefused, startTestServer } from "./support/server.js";
import { listen } from "./support/sockets.js";

// No text falls due by itself here: a test makes it due when it has set the scene.
const app = await startTestServer({ SMS_FALLBACK_SECONDS: "3600" });

const inbox = async (person, query = "") =>
	(await person.get(`/notifications${query}`)).items;
const newsOf = async person =>
	(await app.texts(person.phone))
		.slice(1)
		.filter(text => !text.includes("you are approved"));

const paidRequest = async (profile, spot) => {
	const [customer, provider] = [await app.customer(), await app.provider(spot, profile)];
	const request = await app.requestAt("paid", customer, provider);
	return { customer, provider, request, path: `/requests/${request.id}` };
};

const textJobsOf = ({ id }) =>
	sql(
		`SELECT FROM pgboss.job JOIN notifications n ON n.id::text = data ->> 'id'
		WHERE name = 'text-notification' AND request_id = $1`,
		[id],
	);

const queueTexts = ({ id }) =>
	inTransaction(async () => {
		await sql(
			"UPDATE notifications SET text_due_at = text_due_at - interval '1 hour' WHERE request_id = $1",
			[id],
		);
		await queueDueTexts();
	});

const runTextJobs = async request => {
	await queueTexts(request);
	await eventually("the texts' jobs", async () => !(await textJobsOf(request)).length);
};

test("every socket of the user hears, in order, and nobody else's", async () => {
	const { customer, provider, request, path } = await paidRequest();
	const people = [customer, await app.signIn(customer), await app.customer(), provider];
	const [first, second, ...others] = await Promise.all(
		people.map(({ token }) => listen(app.url, token)),
	);
	await provider.post(`${path}/accept`);

	await eventually(
		"both events",
		() => first.heard.length === 2 && second.heard.length === 2,
	);
	const [received, accepted] = await inbox(customer);
	const expected = [
		{ id: received.id, kind: "received", requestId: request.id },
		{ id: accepted.id, kind: "accepted", requestId: request.id },
	];
	assert.deepEqual([first.heard, second.heard], [expected, expected]);
	assert.deepEqual(
		others.flatMap(({ heard }) => heard),
		[],
	);
});

test("a customer who was offline finds the answer, and reading acknowledges nothing", async () => {
	const { customer, provider, path } = await paidRequest();
	await provider.post(`${path}/accept`);
	const [received, accepted] = await inbox(customer);
	assert.deepEqual(await inbox(customer, "?unread=true"), [received, accepted]);
	assert.deepEqual(await inbox(customer, `?after=${received.id}`), [accepted]);

	await assertRefused(provider.post(`/notifications/${accepted.id}/ack`), 404);
	const { readAt } = await customer.post(`/notifications/${accepted.id}/ack`);
	assert.equal((await customer.post(`/notifications/${accepted.id}/ack`)).readAt, readAt);
	assert.deepEqual(await inbox(customer, "?unread=true"), [received]);
});

test("sending the alert does not make it received; the device's acknowledgement does", async () => {
	const [customer, provider] = [await app.customer(), await app.provider()];
	const { heard } = await listen(app.url, provider.token);
	const request = await app.requestAt("paid", customer, provider);
	const [alert] = await eventually("the alert", () => heard.length && heard);
	assert.deepEqual((await provider.post("/provider/position", provider.spot)).waiting, [
		request.id,
	]);
	assert.equal((await provider.get(`/requests/${request.id}`)).status, "paid");

	await Promise.all([1, 2].map(() => provider.post(`/notifications/${alert.id}/ack`)));
	assert.equal((await customer.get(`/requests/${request.id}`)).status, "received");
	assert.deepEqual(
		(await inbox(customer)).map(({ kind }) => kind),
		["received"],
	);
});

test("acknowledging the alert of a cancelled request claims nothing", async () => {
	const { customer, provider, path } = await paidRequest();
	await customer.post(`${path}/cancel`);
	const [alert, withdrawal] = await inbox(provider);
	assert.equal(withdrawal.kind, "cancelled");
	await provider.post(`/notifications/${alert.id}/ack`);
	assert.equal((await customer.get(path)).receivedAt, null);
});

test("a socket that missed a message is told to catch up, whatever it has sent us", async () => {
	const { provider } = await paidRequest();
	const { socket } = await listen(app.url, provider.token);
	for (const event of ["notification", "error", "join"])
		socket.emit(event).emit(event, null);
	await once(socket, "catch-up");
	assert.equal((await inbox(provider, "?unread=true")).length, 1);
});

test("a reader that follows `after` misses nothing, however commits interleave", async () => {
	const { customer, request } = await paidRequest();
	const row = { id: request.id, customerId: customer.id };
	let writing = true;
	const writes = Promise.all(
		Array.from({ length: 300 }, () =>
			inTransaction(() => announce(row, "customer", "received")),
		),
	).finally(() => (writing = false));

	const seen = [];
	for (let more = true; more;) {
		more = writing;
		const page = await customer.get(`/notifications?after=${seen.at(-1) ?? 0}`);
		seen.push(...page.items.map(({ id }) => id));
		more ||= page.nextCursor !== null;
	}
	await writes;
	assert.equal(new Set(seen).size, 300);
});

test("a transaction that fails tells nobody", async () => {
	const { customer, provider, request, path } = await paidRequest();
	const { heard } = await listen(app.url, customer.token);
	const failing = inTransaction(() => {
		announce({ id: request.id, customerId: customer.id }, "customer", "accepted");
		throw new Error("undone");
	});
	await assert.rejects(failing, /undone/);
	await provider.post(`${path}/received`);
	await eventually("the next event", () => heard.length);
	assert.deepEqual(
		heard.map(({ kind }) => kind),
		["received"],
	);
});

test("an unheard request is texted once, with problem and place", async () => {
	const { provider, request } = await paidRequest({}, { lat: 48.5107, lng: 18.9576 });
	await runTextJobs(request);
	await runTextJobs(request);
	const [text, ...repeats] = await newsOf(provider);
	assert.match(text, /Flat tyre at 48\.51070, 18\.95760, .*\(8FWWGX65\+\w+\)/);
	assert.deepEqual(repeats, []);
});

test("no text is queued before its time", async () => {
	const { provider, request } = await paidRequest();
	await queueDueTexts();
	assert.deepEqual(await textJobsOf(request), []);
	assert.deepEqual(await newsOf(provider), []);
});

test("nothing is texted once acknowledged, or once the request needs no answer", async () => {
	const { customer, provider, request, path } = await paidRequest();
	await provider.post(`${path}/accept`);
	await customer.post(`/notifications/${(await inbox(customer)).at(-1).id}/ack`);
	await runTextJobs(request);
	assert.deepEqual([await newsOf(customer), await newsOf(provider)], [[], []]);
});

test("an acceptance is texted with the provider's name as typed", async () => {
	const businessName = "<b>O'Tow</b> 100% 🛞";
	const { customer, provider, request, path } = await paidRequest({ businessName });
	await provider.post(`${path}/accept`);
	await runTextJobs(request);
	assert.deepEqual(await newsOf(customer), [
		`Roadside: accepted by ${businessName}. Help is on its way.`,
	]);
});

test("an acceptance is not texted once the job is done", async () => {
	const [customer, provider] = [await app.customer(), await app.provider()];
	await runTextJobs(await app.requestAt("completed", customer, provider));
	assert.deepEqual(await newsOf(customer), []);
});

test("when the operator calls off a job, both closed apps are texted", async () => {
	const { customer, provider, request, path } = await paidRequest();
	await provider.post(`${path}/accept`);
	await (await app.operator()).post(`/operator${path}/cancel`, { reason: "No-show" });
	await runTextJobs(request);
	assert.match(
		(await newsOf(customer)).join(),
		/^Roadside: your request was cancelled\. You get a full refund\.[^,]*$/,
	);
	assert.deepEqual(await newsOf(provider), [
		"Roadside: your job (Flat tyre) was cancelled. Do not go on.",
	]);
});

test("a customer's own cancellation before an answer texts nobody", async () => {
	const { customer, provider, request, path } = await paidRequest();
	await customer.post(`${path}/cancel`);
	await runTextJobs(request);
	assert.deepEqual([await newsOf(customer), await newsOf(provider)], [[], []]);
});

test("a refusal is still texted after its refund, and a long name cannot hide it", async () => {
	const { customer, provider, request, path } = await paidRequest({
		businessName: "Эвакуатор ".repeat(9),
	});
	await provider.post(`${path}/refuse`);
	await app.until(customer, request, "refunded");
	await runTextJobs(request);
	const [text] = await newsOf(customer);
	assert.match(text, /^Roadside: refused, with full refund\. Эвакуатор/);
	assert.ok(text.length <= 70);
});

test("an expiry is texted by its own job, which outlasts a failing SMS server", async () => {
	const { customer, provider, request, path } = await paidRequest();
	await sql("UPDATE service_requests SET answer_by = now() WHERE id = $1", [request.id]);
	await assertRefused(provider.post(`${path}/accept`), 409);
	const [expiry] = await inbox(customer);

	app.sms.setFaults({ fail: true });
	assert.ok((await textIfUnheard(expiry.id)) > 0, "it asks to run again");
	app.sms.setFaults({});
	await sql("UPDATE notifications SET text_due_at = now() WHERE id = $1", [expiry.id]);
	const [text] = await eventually(
		"the text",
		async () => (await newsOf(customer)).length && newsOf(customer),
	);
	assert.match(text, /expired .* full refund/);
});
