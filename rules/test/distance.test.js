import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	bearingBetween,
	distanceBetween,
	estimateArrival,
	travelFrom,
} from "../index.js";

const seeded = { seed: 20270106, numRuns: 1000 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });

// Vincenty's formula for a sphere, which shares no step with the chord method.
const reference = (a, b) => {
	const { sin, cos, atan2, hypot, PI } = Math;
	const [p, q, d] = [a.lat, b.lat, b.lng - a.lng].map(degrees => (degrees * PI) / 180);
	const across = hypot(cos(q) * sin(d), cos(p) * sin(q) - sin(p) * cos(q) * cos(d));
	return 6_371_008.8 * atan2(across, sin(p) * sin(q) + cos(p) * cos(q) * cos(d));
};

test("known distances, at the date line and the pole too", () => {
	for (const [from, to, metres] of [
		[[0, 0], [0.4496, 0], 49_993],
		[[0, 0], [0.4497, 0], 50_004],
		[[45.091711, 7.661622], [45.091711, 7.661622], 0],
		[[-16.8, 179.9], [-16.8, -179.9], 21_290],
		[[89.9, 100], [89.9, -100], 21_901],
		[[51.4779, 0], [51.5, 0], 2457],
	]) {
		const [a, b] = [from, to].map(([lat, lng]) => ({ lat, lng }));
		assert.equal(Math.round(distanceBetween(a, b)), metres);
	}
});

test("any distance agrees with an independent formula", () => {
	fc.assert(
		fc.property(
			points,
			points,
			(a, b) => Math.abs(distanceBetween(a, b) - reference(a, b)) < 0.5,
		),
		seeded,
	);
});

test("travelling covers the distance asked for, on the bearing asked for", () => {
	fc.assert(
		fc.property(
			points,
			between(1, 359),
			between(10, 100_000),
			(from, bearing, metres) => {
				const to = travelFrom(from, bearing, metres);
				assert.ok(Math.abs(reference(from, to) - metres) < 0.001);
				assert.ok(Math.abs(bearingBetween(from, to) - bearing) < 0.001);
			},
		),
		seeded,
	);
});

test("arrival is at 40 km/h, rounded up to 5 minutes", () => {
	const metres = [0, 3333, 3334, 10_000, 10_001, 49_000, 50_000];
	assert.deepEqual(metres.map(estimateArrival), [5, 5, 10, 15, 20, 75, 75]);
});
