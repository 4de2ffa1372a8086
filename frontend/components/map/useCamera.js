import { useEffect, useEffectEvent, useRef } from "react";
import { boxAround, toPoint } from "./geometry";

/**
 * Calls `show(box)` when the camera should move: whenever `frame` is a new array, or, with no
 * `frame`, when the pin or a marker moves by any means but the user's finger on this map.
 * Returns the handler for that finger, `place(lat, lng)`.
 */
export const useCamera = ({
	pin,
	markers,
	frame,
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
	const cue = frame ?? JSON.stringify(box);
	useEffect(() => {
		if (ready) move();
	}, [cue, ready]);

	const place = (lat, lng) => {
		placed.current = toPoint(lat, lng);
		onMovePin?.(placed.current);
	};
	return { box, place };
};
