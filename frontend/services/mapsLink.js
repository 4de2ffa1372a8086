/** The link that makes the maps app of an "ios" or "android" device lead to a point. */
export const mapsLink = (system, { lat, lng }) => {
	const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
	// Without `q`, Android's maps apps centre on the point but drop no pin to drive to.
	return system === "ios" ? `maps://?daddr=${point}&dirflg=d` : `geo:${point}?q=${point}`;
};
