import assert from "node:assert/strict";
import { appendFileSync, mkdirSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { openJournal } from "../journal.js";
import { lockDataDir } from "../lock.js";
import { scratchFolder } from "./support.js";

test("a journal reopens without the write that a kill cut short", () => {
	const file = join(scratchFolder(), "records.jsonl");
	const first = openJournal(file);
	for (const key of ["a", "b", "c"]) first.set(key, { key });
	first.set("a", { key: "a", changed: true });
	first.delete("b");
	first.close();
	appendFileSync(file, '["d",{"ke');

	const second = openJournal(file);
	second.set("e", { key: "e" });
	second.close();
	assert.deepEqual(openJournal(file).all(), [
		{ key: "a", changed: true },
		{ key: "c" },
		{ key: "e" },
	]);
});

test("a data folder in use is refused, and can be taken once it is freed", async () => {
	const folder = scratchFolder();
	const release = await lockDataDir(folder);
	await assert.rejects(lockDataDir(folder), /already running on .*DATA_DIR/);
	await release();
	await (
		await lockDataDir(folder)
	)();
});

test("the lock that a killed trial left is waited out", async () => {
	const folder = scratchFolder();
	const nearlyStale = new Date(Date.now() - 9000);
	mkdirSync(join(folder, "lock"));
	utimesSync(join(folder, "lock"), nearlyStale, nearlyStale);
	await assert.doesNotReject(async () => (await lockDataDir(folder))());
});
