import {
	LAND_FILE,
	coarsePosition,
	describePlace,
	townsWithin,
} from "../services/places.js";

const LAND_HEADERS = {
	"Cache-Control": `public, max-age=${30 * 24 * 3600}`,
	"Content-Type": "application/json",
	Vary: "Accept-Encoding",
};

export const showAddress = ({ input }) => ({ address: describePlace(input) });
export const showCoarsePosition = ({ ip, input }) => coarsePosition({ ip, ...input });
export const listTowns = ({ input }) => ({ items: townsWithin(input), nextCursor: null });

export const showLand = (req, res) => {
	const gzip = Boolean(req.acceptsEncodings("gzip"));
	return new Promise((resolve, reject) =>
		res.sendFile(
			gzip ? `${LAND_FILE}.gz` : LAND_FILE,
			{
				dotfiles: "allow",
				acceptRanges: false,
				headers: { ...LAND_HEADERS, ...(gzip && { "Content-Encoding": "gzip" }) },
			},
			// A caller who hangs up midway is no fault of ours.
			error => (error && !res.headersSent ? reject(error) : resolve()),
		),
	);
};
