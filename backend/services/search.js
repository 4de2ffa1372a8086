import { chordToMetres, estimateArrival, messages } from "#rules";
import { invalid } from "../errors.js";
import { findNearest } from "../models/ProviderListing.js";
import { PAGE_READ, toPage } from "../models/paging.js";

const START = { chord: -1, id: "00000000-0000-0000-0000-000000000000" };

const readCursor = cursor => {
	const [, chord, id] =
		/^(\d(?:\.\d+)?(?:e-\d{1,2})?)_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(
			cursor,
		) ?? [];
	if (!id) throw invalid({ cursor: messages.cursor });
	return { chord: Number(chord), id };
};

const present = ({ chord, ...provider }) => {
	const metres = chordToMetres(chord);
	return {
		...provider,
		distanceM: Math.round(metres),
		etaMinutes: estimateArrival(metres),
	};
};

export const searchProviders = async ({ cursor, ...need }) => {
	const rows = await findNearest(need, cursor ? readCursor(cursor) : START, PAGE_READ);
	return toPage(rows, row => `${row.chord}_${row.id}`, present);
};
