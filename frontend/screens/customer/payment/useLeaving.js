import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

const TYPING_PAUSE_MS = 300;

export const showStatus = (navigation, requestId) =>
	navigation.reset({
		index: 1,
		routes: [{ name: "Home" }, { name: "RequestStatus", params: { requestId } }],
	});

/**
 * Going back gives up an unpaid request and keeps the `note` for the next provider. While
 * money may be moving it leads to Request status instead, never to a second provider.
 */
export const useLeaving = ({ phase, requestId, abandon }, note) => {
	const navigation = useNavigation();
	const committed = Boolean(requestId) && phase !== "idle";

	usePreventRemove(committed, ({ data: { action } }) => {
		if (action.type === "RESET") navigation.dispatch(action);
		else showStatus(navigation, requestId);
	});

	const leave = useEffectEvent(() => committed || abandon());
	useEffect(() => navigation.addListener("beforeRemove", () => leave()), [navigation]);

	useEffect(() => {
		const list = navigation
			.getState()
			.routes.findLast(({ name }) => name === "IncidentLocation");
		if (!list || (list.params.note ?? "") === note) return undefined;
		const keep = () =>
			navigation.dispatch({ ...CommonActions.setParams({ note }), source: list.key });
		const timer = setTimeout(keep, TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [navigation, note]);
};
