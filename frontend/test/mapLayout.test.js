import { travelFrom } from "@roadside/rules";
import { boxAround, offsetOf, toPoint } from "../components/map/geometry";
import { layOut } from "../components/map/layOut";

const pin = { lat: 48.5, lng: 19 };
const crowd = Array.from({ length: 2000 }, (_, index) => ({
	...travelFrom(pin, index * 137.5, Math.sqrt(index) * 1100),
	id: String(index),
	label: "$120.00",
	chosen: index === 1500,
}));

test.each([300, 3000, 30_000])(
	"at %d pixels a degree, no price in a crowd covers another or the pin",
	pixelsPerDegree => {
		const { marks } = layOut({ pin, markers: crowd, pixelsPerDegree });
		const tags = marks.filter(mark => mark.form === "tag");
		expect(tags.slice(0, 2).map(tag => tag.id)).toEqual(["1500", "0"]);
		expect(marks.length).toBeLessThanOrEqual(60);

		// "$120.00" is drawn 70 by 26 pixels, and the pin 36 by 46 above its tip.
		const spots = tags.map(tag => offsetOf(tag, pin, pixelsPerDegree));
		const covering = spots.filter(
			(a, index) =>
				(Math.abs(a.x) < 53 && Math.abs(a.y + 23) < 36) ||
				spots
					.slice(0, index)
					.some(b => Math.abs(a.x - b.x) < 70 && Math.abs(a.y - b.y) < 26),
		);
		expect(covering).toEqual([]);
	},
);

test("the map takes the short way across the date line", () => {
	const box = boxAround(
		[179.9, -179.9].map(lng => ({ lat: -16.8, lng })),
		800,
	);
	expect(box.lngSpan).toBeCloseTo(0.2);
	expect(box.lng).toBeCloseTo(180);
	expect(toPoint(-16.8, 180.1)).toEqual({ lat: -16.8, lng: -179.9 });
});
