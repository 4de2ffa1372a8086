import { chordToMetres, estimateArrival, messages } from "#rules";
import { invalid } from "../errors.js";
import { findNearest } from "../models/ProviderListing.js";
import { toPage } from "../models/paging.js";

const START = { chord: -1, id: "00000000-0000-0000-0000-000000000000" };
const CURSOR = /^(\d(?:\.\d+)?(?:e-\d+)?)_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

// The last row's place in the order, not a count of rows, so that those who come, go or move
// between two pages shift nobody else.
const toCursor = ({ chord, id }) => `${chord}_${id}`;

const readCursor = cursor => {
	const [, chord, id] = CURSOR.exec(cursor) ?? [];
	if (!id) throw invalid({ cursor: messages.cursor });
	return { chord: Number(chord), id };
};

const present = row => {
	const distanceM = Math.round(chordToMetres(row.chord));
	return {
		id: row.id,
		businessName: row.businessName,
		kind: row.kind,
		distanceM,
		etaMinutes: estimateArrival(distanceM),
		price: row.price,
		currency: row.currency,
		ratingAvg: row.ratingAvg,
		ratingCount: row.ratingCount,
		lat: row.lat,
		lng: row.lng,
	};
};

/** One page of the providers within 50 km who can take this job, nearest first. */
export const searchProviders = async ({ cursor, ...need }) =>
	toPage(await findNearest(need, cursor ? readCursor(cursor) : START), toCursor, present);
