import {
	formatCountdown,
	formatDateTime,
	formatDistance,
	formatMinutes,
	formatRefusalReason,
} from "../locales/format";

test.each([
	[0, "0 m"],
	[994, "990 m"],
	[995, "1.0 km"],
	[49_993, "50.0 km"],
])("%d metres read as %s", (metres, words) => {
	expect(formatDistance(metres)).toBe(words);
});

test("minutes roll into hours, and seconds into a countdown", () => {
	expect([55, 60, 75].map(formatMinutes)).toEqual(["55 min", "1 h", "1 h 15 min"]);
	expect([300, 65, 0].map(formatCountdown)).toEqual(["5:00", "1:05", "0:00"]);
});

test("a date names its year only when that is not this one", () => {
	expect(formatDateTime(new Date())).toMatch(/^Today, /);
	expect(formatDateTime("2020-06-15T12:00:00Z")).toContain("2020");
});

test("a provider's own reason is never looked up as a key", () => {
	expect(formatRefusalReason("too_far")).toBe("Too far away");
	expect(formatRefusalReason("constructor")).toBe("constructor");
	expect(formatRefusalReason("$t(common.retry)")).toBe("$t(common.retry)");
});
