import { useEffect, useEffectEvent, useRef } from "react";
import { boxAround, toPoint } from "./geometry";

/**
 * Calls `show(box)` when the camera should move. It shows the points in `frame` each time
 * `frameKey` changes. With neither it follows the pin and the markers, but stays put for a pin
 * placed on this map. Returns the handler for such a placing, `place(lat, lng)`.
 */
export const useCamera = ({
	pin,
	markers,
	frame,
	frameKey,
	onMovePin,
	leastSpanM,
	ready,
	show,
}) => {
	const placed = useRef(null);
	const box = boxAround(frame ?? [pin, ...markers], leastSpanM);

	const move = useEffectEvent(() => {
		const underFinger =
			pin.lat === placed.current?.lat && pin.lng === placed.current?.lng;
		if (frame || !underFinger) show(box);
	});
	const cue = frameKey ?? JSON.stringify(box);
	useEffect(() => {
		if (ready) move();
	}, [cue, ready]);

	const place = (lat, lng) => {
		placed.current = toPoint(lat, lng);
		onMovePin?.(placed.current);
	};
	return { box, place };
};
