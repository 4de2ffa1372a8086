import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { distanceBetween } from "@roadside/rules";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useInFront } from "../../../hooks/useInFront";
import { useOffline } from "../../../hooks/useOffline";
import { useSearchProvidersInfiniteQuery } from "../../../store/search";

// Multiplied by the pages loaded, so that a long list costs no more calls than a short one.
const REFRESH_MS = 20_000;

// Beyond this many pages, a refresh that cannot wait its turn starts again from the first.
const PAGES_KEPT = 4;
// A pin that is refined by less than this keeps its rows until the new ones arrive.
const SAME_PLACE_M = 250;

const MANUAL = {
	refetchOnMountOrArgChange: false,
	refetchOnFocus: false,
	refetchOnReconnect: false,
};

const isNear = (a, b) => Boolean(a && b) && distanceBetween(a, b) < SAME_PLACE_M;

/**
 * The search round `point`, kept fresh while the screen is in view. `pages` is undefined until
 * this place has an answer, and `place` changes only when the pin has gone somewhere else.
 * With `distrustCache`, even an answer fetched a moment ago is fetched again.
 */
export const useProviders = ({ point, vehicleType, problemType, distrustCache }) => {
	const need = point && vehicleType ? { ...point, vehicleType, problemType } : skipToken;
	const query = useSearchProvidersInfiniteQuery(need, MANUAL);
	const { currentData, data, error, isFetching, fulfilledTimeStamp } = query;
	const [focused, inFront, offline] = [useIsFocused(), useInFront(), useOffline()];
	const live = focused && inFront && !offline && need !== skipToken;
	const pageCount = currentData?.pages.length ?? 1;

	const [place, setPlace] = useState(point);
	if (point && !isNear(place, point)) setPlace(point);

	const refetch = keepPages =>
		query.isUninitialized ? undefined : query.refetch({ refetchCachedPages: keepPages });

	// What Home fetched ahead, or an earlier visit to this spot, is good for a short while.
	const wasAway = useRef(distrustCache);
	const catchUp = useEffectEvent(() => {
		const fresh = !wasAway.current && Date.now() - fulfilledTimeStamp < REFRESH_MS;
		wasAway.current = false;
		if (!fresh && !isFetching) refetch(pageCount <= PAGES_KEPT);
	});
	useEffect(() => {
		if (live) catchUp();
		else if (point) wasAway.current = true;
	}, [live, point]);

	const poll = useEffectEvent(() => refetch(true));
	useEffect(() => {
		if (!live || isFetching) return undefined;
		const timer = setTimeout(() => poll(), REFRESH_MS * pageCount);
		return () => clearTimeout(timer);
	}, [live, isFetching, pageCount]);

	// The list asks only once at each end, so a call made during a refresh waits for it.
	const wantsMore = useRef(false);
	const loadMore = () => {
		wantsMore.current = isFetching && !query.isFetchingNextPage;
		if (query.hasNextPage && !isFetching) query.fetchNextPage();
	};
	const resume = useEffectEvent(() => wantsMore.current && loadMore());
	useEffect(() => {
		if (!isFetching) resume();
	}, [isFetching]);

	const standIn = !error && isNear(data?.pages[0].need, point) ? data : undefined;
	const pageFailed = query.isFetchNextPageError || query.isFetchingNextPage;
	return {
		place,
		pages: (currentData ?? standIn)?.pages,
		offline,
		error: pageFailed ? undefined : error,
		pageError: pageFailed ? error : undefined,
		isFetching,
		refresh: () => refetch(pageCount <= PAGES_KEPT),
		loadMore,
	};
};
