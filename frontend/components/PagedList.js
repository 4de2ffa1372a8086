import { useEffect, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme";
import { Placeholders } from "./Placeholders";
import { QueryBanner } from "./RetryBanner";
import { usePullToRefresh } from "./usePullToRefresh";

const Gap = () => <View style={styles.gap} />;

/** An RTK infinite query over the API's pages, with all its states. `renderItem` gets the item. */
export const PagedList = ({
	query,
	renderItem,
	keyOf = item => item.id,
	header,
	empty,
}) => {
	const { currentData: data, error, hasNextPage, isFetching, fetchNextPage } = query;
	const { bottom } = useSafeAreaInsets();
	const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
	const pageFailed = query.isFetchNextPageError;

	// The list reports its end only once, which may be during a refresh. So that is remembered.
	const [rowsAtEnd, setRowsAtEnd] = useState(null);
	const needsPage = rowsAtEnd === items.length && hasNextPage && !isFetching && !error;
	useEffect(() => {
		if (needsPage) fetchNextPage();
	}, [needsPage, fetchNextPage]);

	return (
		<FlatList
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => renderItem(item)}
			refreshControl={usePullToRefresh(query.refetch)}
			onEndReached={() => setRowsAtEnd(items.length)}
			contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
			ItemSeparatorComponent={Gap}
			ListHeaderComponent={
				<View style={styles.stack}>
					{!pageFailed && <QueryBanner query={query} />}
					{header}
					<View />
				</View>
			}
			ListEmptyComponent={data ? empty : error ? null : <Placeholders />}
			ListFooterComponent={
				<View style={styles.stack}>
					<View />
					{pageFailed && <QueryBanner query={{ ...query, refetch: fetchNextPage }} />}
					{query.isFetchingNextPage && <Placeholders count={1} />}
				</View>
			}
		/>
	);
};

const styles = StyleSheet.create({
	content: { padding: space.gutter },
	gap: { height: space.gap },
	// An empty view at one end gives a gap towards the rows only when there is something to part.
	stack: { gap: space.gap },
});
