import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distanceBetween, formatCoordinates, parseCoordinates } from "../index.js";

const assertReads = (text, point) => {
	const read = parseCoordinates(text);
	assert.ok(
		read && distanceBetween(read, point) < 5,
		`${text} gave ${JSON.stringify(read)}`,
	);
};

test("one spot, however it is written", () => {
	for (const text of [
		"48.5107, 18.9576",
		"48.5107,18.9576",
		"48,5107 18,9576",
		"48,5107, 18,9576",
		"48,5107,18,9576",
		"48,5107;18,9576",
		" (48.5107 ,\n18.9576) ",
		"48.5107° N, 18.9576° E",
		"18.9576E 48.5107N",
		"N 48° 30,6410', E 18° 57,4583'",
		"n48 30.641 e18 57.4583",
		`48°30'38.5"N 18°57'27.4"E`,
		"48°30′38.5″N 18°57′27.4″E",
		"٤٨٫٥١٠٧، ١٨٫٩٥٧٦",
		"geo:48.5107,18.9576;u=35",
		"geo:0,0?q=48.5107,18.9576(Lay-by)",
		"https://maps.example/?ll=48.5107%2C18.9576&z=3",
		"https://maps.example/place/@48.6,18.1,17z/data=!3d48.5107!4d18.9576",
	]) {
		assertReads(text, { lat: 48.5107, lng: 18.9576 });
	}
});

test("a full plus code is read, alone or in an address", () => {
	for (const text of [
		"8FWFG3C5+J2",
		" 8fwfg3c5+j2 ",
		"8FWFG3C5+J2G",
		"3 km NE of Tübingen, Baden-Wurttemberg (8FWFG3C5+J2)",
	]) {
		assertReads(text, { lat: 48.52156, lng: 9.05756 });
	}
});

test("south and west are negative, and zero is a coordinate", () => {
	for (const text of [
		"-0.5, -70.25",
		"\u22120,5 \u221270,25",
		"0°30'S 70°15'W",
		"-0°30' -70°15'",
	]) {
		assertReads(text, { lat: -0.5, lng: -70.25 });
	}
	assert.deepEqual(parseCoordinates("0, 0"), { lat: 0, lng: 0 });
});

test("what is doubtful or impossible is refused", () => {
	for (const text of [
		"",
		"High Street 12",
		"48.5107",
		"48,0107",
		"48,5,18",
		"91, 10",
		"10, 181",
		"48N 18N",
		"48°61'N 18°E",
		"1 2 3",
		"G3C5+J2 Tübingen",
		"8FWF0000+",
		"XXWFG3C5+J2",
		"geo:0,0?q=garage",
		"1 ".repeat(5000),
	]) {
		assert.equal(parseCoordinates(text), null, text);
	}
});

test("any point reads back, with decimal points or commas", () => {
	const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
	fc.assert(
		fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), point => {
			assertReads(formatCoordinates(point), point);
			assertReads(formatCoordinates(point).replaceAll(".", ","), point);
		}),
		{ seed: 20270106, numRuns: 500 },
	);
});
