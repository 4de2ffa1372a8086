import { useSearchParams } from "react-router";

/** A list's filters and cursor, which live in the address. Any change restarts the paging. */
export const useFilters = () => {
	const [params, setParams] = useSearchParams();
	const filters = Object.fromEntries(params);
	const change = changes => {
		const next = Object.entries({ ...filters, cursor: null, ...changes });
		setParams(next.filter(([, value]) => value));
	};
	return { filters, change, clear: () => setParams({}), isFiltered: params.size > 0 };
};
