import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { sequelize } from "../config/connections.js";
import { afterCommit, goOnFrom, inTransaction, sql, sqlOne } from "../config/database.js";
import { startTestServer } from "./support/server.js";

await startTestServer();
await sql("CREATE TABLE marks (mark integer PRIMARY KEY)");
beforeEach(() => sql("TRUNCATE marks"));

const [DUPLICATE, NO_NUMBER, NO_TABLE] = ["23505", "22P02", "42P01"];

const mark = value => sql("INSERT INTO marks VALUES ($1)", [value]);
const marks = async () =>
	(await sql("SELECT mark FROM marks ORDER BY mark")).map(row => row.mark);

test("a query that is not waited for is seen by the next, and commits with it", async () => {
	const seen = await inTransaction(() => {
		goOnFrom(mark(1));
		goOnFrom(mark(2));
		return marks();
	});
	assert.deepEqual(seen, [1, 2]);
	assert.deepEqual(await marks(), [1, 2]);
});

for (const [stage, code, fail] of [
	["parsed", NO_TABLE, () => sql("SELECT $1 FROM nowhere", [1])],
	["bound", NO_NUMBER, () => mark("one")],
	["run", DUPLICATE, () => mark(1)],
]) {
	for (const [follower, follow] of Object.entries({
		nothing: () => {},
		"a query": () => mark(2),
		"Sequelize's query": () => sequelize.query("INSERT INTO marks VALUES (2)"),
	})) {
		test(`one that fails as it is ${stage}, before ${follower}, undoes all`, async () => {
			const effects = [];
			const attempt = inTransaction(() => {
				goOnFrom(mark(1));
				goOnFrom(fail());
				afterCommit(() => effects.push("told"));
				return follow();
			});
			await assert.rejects(attempt, { code });
			assert.deepEqual(effects, []);
			assert.deepEqual(await marks(), []);

			// The connection's answers are still in step with its queries.
			const echo = async n => (await sqlOne("SELECT $1::integer AS n", [n])).n;
			const echoes = await inTransaction(() => Promise.all([1, 2, 3].map(echo)));
			assert.deepEqual(echoes, [1, 2, 3]);
		});
	}
}

test("a statement that was first sent behind a failure works afterwards", async () => {
	const double = n => sqlOne("SELECT 2 * $1::integer AS n", [n]);
	const attempt = inTransaction(() => {
		goOnFrom(mark("one"));
		return Promise.all([double(1), double(2)]);
	});
	await assert.rejects(attempt, { code: NO_NUMBER });
	assert.deepEqual(await double(3), { n: 6 });
});
