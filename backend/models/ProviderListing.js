import {
	FRESH_POSITION_SECONDS,
	SEARCH_RADIUS_M,
	metresToChord,
	toUnitVector,
} from "#rules";
import { sql, sqlOne } from "../config/database.js";
import { PAGE_READ } from "./paging.js";

// A micrometre more, or rounding in the trigonometry would decide about exactly 50 km.
const REACH = metresToChord(SEARCH_RADIUS_M + 1e-6);

const FRESH = `seen_at >= now() - interval '${FRESH_POSITION_SECONDS} seconds'`;
const CHORD = "point <-> $1::cube";

// The one definition of "eligible", for search and for booking.
const ELIGIBLE = `
	listed AND ${FRESH} AND $2 = ANY (vehicle_types) AND prices ? $3 AND ${CHORD} <= ${REACH}`;

const MEMBERS = `concat(summary, ',"price":', prices ->> $3, ',"lat":', lat, ',"lng":', lng)`;

// The index is read nearest first, no further than the box round the pin. It gives distance
// order alone, so all who tie for the last place are taken and then sorted by id too.
//
// The planner cannot know how crowded the box is. The CASE and the subquery hide the filter
// and the limit from it as well, so that it plans once, and never to sort a whole city.
const NEAREST = `
	SELECT * FROM (
		SELECT provider_id AS id, ${CHORD} AS chord, ${MEMBERS} AS members
		FROM provider_positions
		WHERE listed AND point <@ cube_enlarge($1::cube, ${REACH}, 3)
			AND CASE WHEN ${ELIGIBLE} AND (${CHORD}, provider_id) > ($4, $5) THEN 1 END IS NOT NULL
		ORDER BY chord FETCH FIRST (SELECT ${PAGE_READ}) ROWS WITH TIES
	) nearest
	ORDER BY chord, id LIMIT ${PAGE_READ}`;

const OFFER = `
	SELECT amount AS price, currency FROM provider_positions JOIN price_items USING (provider_id)
	WHERE provider_id = $4 AND problem_type = $3 AND ${ELIGIBLE}`;

const toCube = point => toUnitVector(point).join();
const valuesOf = need => [toCube(need), need.vehicleType, need.problemType];

/**
 * A page of those eligible for `{ lat, lng, vehicleType, problemType }`, in order of
 * `(chord, id)`, beginning past `after`. `members` is the row as JSON without the braces.
 */
export const findNearest = (need, after) =>
	sql(NEAREST, [...valuesOf(need), after.chord, after.id]);

/** `{ price, currency }` if search would list this provider for this need, or else null. */
export const findOffer = (providerId, need) =>
	sqlOne(OFFER, [...valuesOf(need), providerId]);

/** Gives `{ available, onDuty }`, or null if there is no such profile. */
export const savePosition = (providerId, position) =>
	sqlOne(
		`UPDATE provider_positions SET point = $2, lat = $3, lng = $4, seen_at = now()
		FROM provider_profiles WHERE provider_id = $1 AND user_id = $1
		RETURNING available, listed OR busy AS on_duty`,
		[providerId, toCube(position), position.lat, position.lng],
	);

export const readPosition = providerId =>
	sqlOne(
		`SELECT lat, lng, seen_at, ${FRESH} AS fresh FROM provider_positions WHERE provider_id = $1`,
		[providerId],
	);
