/** A position as the phone or the browser gives it, in the app's own shape. */
export const toFix = ({ coords, timestamp }) => ({
	lat: coords.latitude,
	lng: coords.longitude,
	accuracyM: coords.accuracy,
	takenAt: timestamp,
});
