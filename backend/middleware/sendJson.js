import { gzipSync } from "node:zlib";

// Anything shorter fits in one packet as it is.
const COMPRESS_FROM = 1024;

// Shrinks a page of providers to a quarter. Higher levels take twice as long to save 2% more.
const GZIP = { level: 1, chunkSize: 4000 };

/**
 * Ends the answer with `value` as JSON, gzipped if the caller accepts that. A string is taken
 * to be JSON already. Every answer is a page at most, and compressing one on the spot costs far
 * less than a stream and a thread do.
 */
export const sendJson = (req, res, value) => {
	const text = typeof value === "string" ? value : JSON.stringify(value);
	res.setHeader("Content-Type", "application/json; charset=utf-8");
	if (text === undefined || text.length < COMPRESS_FROM) return res.end(text);

	res.vary("Accept-Encoding");
	if (!req.acceptsEncodings("gzip")) return res.end(text);
	return res.setHeader("Content-Encoding", "gzip").end(gzipSync(text, GZIP));
};
