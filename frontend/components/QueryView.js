import { Placeholders } from "./Placeholders";
import { QueryBanner } from "./RetryBanner";

/**
 * A query's loading, failed, offline and empty states, else `children(data)`. Data that was
 * already loaded stays under the banner. `empty` stands in for an array with nothing in it.
 */
export const QueryView = ({ query, empty, placeholders, children }) => {
	const { currentData: data, error } = query;
	const body = () => {
		if (data === undefined) return error ? null : <Placeholders count={placeholders} />;
		return empty && data.length === 0 ? empty : children(data);
	};
	return (
		<>
			<QueryBanner query={query} />
			{body()}
		</>
	);
};
