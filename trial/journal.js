import {
	appendFileSync,
	closeSync,
	existsSync,
	openSync,
	readFileSync,
	renameSync,
	writeFileSync,
} from "node:fs";

const lineOf = entry => `${JSON.stringify(entry)}\n`;

const replay = file => {
	const records = new Map();
	const text = existsSync(file) ? readFileSync(file, "utf8") : "";
	// What follows the last line end is nothing, or a write that a kill cut short.
	for (const line of text.split("\n").slice(0, -1)) {
		const [key, record] = JSON.parse(line);
		if (record) records.set(key, record);
		else records.delete(key);
	}
	return records;
};

/**
 * A map that survives kill -9: each change is appended to `file` before the call returns.
 * Keys keep the order in which they were first set.
 */
export const openJournal = file => {
	const records = replay(file);
	writeFileSync(`${file}.new`, [...records].map(lineOf).join(""));
	renameSync(`${file}.new`, file);
	let descriptor = openSync(file, "a");
	return {
		get: key => records.get(key),
		all: () => [...records.values()],
		size: () => records.size,
		set: (key, record) => {
			appendFileSync(descriptor, lineOf([key, record]));
			records.set(key, record);
			return record;
		},
		delete: key => {
			appendFileSync(descriptor, lineOf([key]));
			records.delete(key);
		},
		close: () => {
			closeSync(descriptor);
			descriptor = null;
		},
	};
};
