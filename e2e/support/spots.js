// A grid over the tropics, with more than 120 km between any two of its points.
const ROWS = 38;
const COLUMNS = 280;
const SPOTS_PER_WORKER = 2000;

// Jest's workers share one backend, so each has its own stretch of the grid.
let next = SPOTS_PER_WORKER * (process.env.JEST_WORKER_ID ?? 0);

/** A spot from which no other test's providers can be found. */
export const newSpot = () => {
	const index = next++;
	const [row, column] = [index % ROWS, Math.floor(index / ROWS) % COLUMNS];
	return { lat: (-1375 + 110 * row) / 100, lng: (-17_437 + 125 * column) / 100 };
};
