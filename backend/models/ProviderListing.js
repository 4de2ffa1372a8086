import {
	FRESH_POSITION_SECONDS,
	SEARCH_RADIUS_M,
	metresToChord,
	toUnitVector,
} from "#rules";
import { sql, sqlOne } from "../config/database.js";

const FRESH = `seen_at >= now() - interval '${FRESH_POSITION_SECONDS} seconds'`;
const CHORD = "point <-> cube($1::float8[])";

// The one definition of "eligible", for search and for booking.
const ELIGIBLE = `
	SELECT p.user_id AS id, business_name, kind, amount AS price, currency, rating_avg,
		rating_count, lat, lng, ${CHORD} AS chord
	FROM provider_positions s
	JOIN provider_profiles p ON p.user_id = s.provider_id
	JOIN price_items i ON i.provider_id = s.provider_id AND problem_type = $3
	WHERE status = 'approved' AND available AND NOT busy AND ${FRESH}
		AND $2 = ANY (vehicle_types)
		AND point <@ cube_enlarge(cube($1::float8[]), ${metresToChord(SEARCH_RADIUS_M + 1)}, 3)
		AND ${CHORD} <= ${metresToChord(SEARCH_RADIUS_M)}`;

const valuesOf = need => [toUnitVector(need), need.vehicleType, need.problemType];

export const findNearest = (need, after, limit) =>
	sql(
		`${ELIGIBLE} AND (${CHORD}, p.user_id) > ($4, $5) ORDER BY ${CHORD}, p.user_id LIMIT $6`,
		[...valuesOf(need), after.chord, after.id, limit],
	);

/** The provider's search row for `{ lat, lng, vehicleType, problemType }`, or null. */
export const findOffer = (providerId, need) =>
	sqlOne(`${ELIGIBLE} AND p.user_id = $4`, [...valuesOf(need), providerId]);

export const savePosition = (providerId, position) =>
	sql(
		`INSERT INTO provider_positions (provider_id, point, lat, lng, seen_at)
		VALUES ($1, cube($2::float8[]), $3, $4, now())
		ON CONFLICT (provider_id) DO UPDATE
		SET point = excluded.point, lat = $3, lng = $4, seen_at = now()`,
		[providerId, toUnitVector(position), position.lat, position.lng],
	);

export const readPosition = providerId =>
	sqlOne(
		`SELECT lat, lng, seen_at, ${FRESH} AS fresh FROM provider_positions WHERE provider_id = $1`,
		[providerId],
	);
