import { IoSearchOutline } from "react-icons/io5";
import { useFilters } from "../hooks/useFilters.js";
import { useOffice } from "../hooks/useOffice.js";
import { t } from "../locales/index.js";
import { Button } from "./Button.jsx";
import { EmptyState } from "./EmptyState.jsx";
import { Filters } from "./Filters.jsx";
import { Page } from "./Page.jsx";
import { Pager } from "./Pager.jsx";
import { QueryView } from "./QueryView.jsx";

/** One of the filtered lists. `name` is its path in the API and its part of the locale file. */
export const ListPage = ({ name, emptyIcon, choice, searchLabel, children }) => {
	const { filters, isFiltered, clear } = useFilters();
	const query = useOffice(`/${name}`, filters);
	const say = part => t(`${name}.${part}`);
	const empty = isFiltered
		? {
				icon: IoSearchOutline,
				title: t("list.noMatch"),
				hint: say("noMatchHint"),
				action: <Button onClick={clear}>{t("list.clear")}</Button>,
			}
		: { icon: emptyIcon, title: say("empty"), hint: say("emptyHint") };

	return (
		<Page title={say("title")} hint={say("hint")}>
			<Filters choice={choice} searchLabel={searchLabel} />
			<QueryView query={query}>
				{({ items }) => (items.length ? children(items) : <EmptyState {...empty} />)}
			</QueryView>
			<Pager nextCursor={query.data?.nextCursor} />
		</Page>
	);
};
