import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";

/** Replaces a JSON file whole or not at all. Only its owner may read it. */
export const keep = (file, value) => {
	writeFileSync(`${file}.new`, JSON.stringify(value, null, "\t"), { mode: 0o600 });
	renameSync(`${file}.new`, file);
	return value;
};

/** What the file holds; the first time, what `make` gives. */
export const kept = (file, make) =>
	existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : keep(file, make());
