import { createSlice, isFulfilled } from "@reduxjs/toolkit";

/** How many milliseconds the server's clock is ahead, by the last request that it sent. */
export const serverClockSlice = createSlice({
	name: "serverClock",
	initialState: { aheadMs: 0 },
	extraReducers: builder =>
		builder.addMatcher(isFulfilled, (state, { payload, meta }) => {
			const serverTime = payload?.serverTime ?? payload?.[0]?.serverTime;
			if (serverTime) state.aheadMs = Date.parse(serverTime) - meta.fulfilledTimeStamp;
		}),
	selectors: { selectServerAheadMs: state => state.aheadMs },
});

export const { selectServerAheadMs } = serverClockSlice.selectors;
