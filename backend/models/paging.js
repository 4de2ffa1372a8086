import { LIMITS } from "#rules";

/** Read this many rows: the one too many shows that another page follows. */
export const PAGE_READ = LIMITS.pageSize + 1;

/** Stands for "no cursor yet" in lists that run from the newest down. */
export const NEWEST = "9223372036854775807";

export const toPage = (rows, cursorOf, present = row => row) => {
	const shown = rows.slice(0, LIMITS.pageSize);
	return {
		items: shown.map(row => present(row)),
		nextCursor: rows.length > shown.length ? cursorOf(shown.at(-1)) : null,
	};
};
