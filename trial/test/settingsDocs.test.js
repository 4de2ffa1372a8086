import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { describeSettings, envExample } from "../../scripts/setup/envExample.js";

const read = path => readFileSync(new URL(`../../${path}`, import.meta.url), "utf8");

test(".env.example is in step with the declared settings", () => {
	assert.equal(read(".env.example"), envExample(), "Run: node scripts/env-example.js");
});

test("docs/settings.md has a row for every setting, with its default", () => {
	const rows = read("docs/settings.md").split("\n");
	for (const { name, fallback } of describeSettings()) {
		const row = rows.find(line => line.startsWith(`| \`${name}\``));
		assert.ok(row, `${name} has no row`);
		if (fallback)
			assert.ok(row.includes(`\`${fallback}\``), `${name} defaults to ${fallback}`);
	}
});
