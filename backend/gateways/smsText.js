// The ASCII characters of the GSM alphabet: all that print, but for the backtick.
const PLAIN = /^[\n\r\x20-\x5f\x61-\x7e]*$/;
const ESCAPED = /[[\\\]^{|}~]/g;

const CODINGS = {
	plain: {
		capacity: 160,
		ellipsis: "...",
		measure: text => text.length + (text.match(ESCAPED)?.length ?? 0),
	},
	unicode: { capacity: 70, ellipsis: "…", measure: text => text.length },
};

const segmenter = new Intl.Segmenter();

export const needsUnicode = text => !PLAIN.test(text);

const codingOf = text => (needsUnicode(text) ? CODINGS.unicode : CODINGS.plain);

const fits = text => {
	const { measure, capacity } = codingOf(text);
	return measure(text) <= capacity;
};

/**
 * The text, shortened at its end if need be so that it travels as one message: 160 plain
 * characters or 70 UTF-16 units. No emoji or accented letter is split.
 */
export const fitSms = text => {
	if (fits(text)) return text;
	let kept = "";
	let fitted = "";
	for (const { segment } of segmenter.segment(text)) {
		kept += segment;
		const candidate = kept.trimEnd() + codingOf(kept).ellipsis;
		if (!fits(candidate)) break;
		fitted = candidate;
	}
	return fitted;
};
