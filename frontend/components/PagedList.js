import { useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme";
import { Placeholders } from "./Placeholders";
import { QueryBanner } from "./RetryBanner";
import { usePullToRefresh } from "./usePullToRefresh";

/** An RTK infinite query over the API's pages, with all its states. `renderItem` gets the item. */
export const PagedList = ({
	query,
	renderItem,
	keyOf = item => item.id,
	header,
	empty,
}) => {
	const { currentData: data, error, hasNextPage, isFetching } = query;
	const { bottom } = useSafeAreaInsets();
	const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
	const pageFailed = query.isFetchNextPageError;

	return (
		<FlatList
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => renderItem(item)}
			refreshControl={usePullToRefresh(query.refetch)}
			onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
			contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
			ListHeaderComponent={
				<View style={styles.header}>
					{!pageFailed && <QueryBanner query={query} />}
					{header}
				</View>
			}
			ListEmptyComponent={data ? empty : error ? null : <Placeholders />}
			ListFooterComponent={
				pageFailed ? (
					<QueryBanner query={{ ...query, refetch: query.fetchNextPage }} />
				) : query.isFetchingNextPage ? (
					<Placeholders count={1} />
				) : null
			}
		/>
	);
};

const styles = StyleSheet.create({
	content: { gap: space.gap, paddingHorizontal: space.gutter, paddingTop: space.tight },
	header: { gap: space.gap, paddingTop: space.gap },
});
