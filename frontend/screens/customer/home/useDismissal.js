import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { useSession } from "../../../hooks/useSession";

/** Whether the request's card is `hidden`. A dismissal outlives a restart, where storage works. */
export const useDismissal = requestId => {
	const key = `roadside.dismissed.${useSession().user.id}`;
	const [dismissedId, setDismissedId] = useState();
	useEffect(() => {
		AsyncStorage.getItem(key).then(setDismissedId, () => setDismissedId(null));
	}, [key]);

	return {
		hidden: dismissedId === undefined || dismissedId === requestId,
		dismiss: () => {
			setDismissedId(requestId);
			AsyncStorage.setItem(key, requestId).catch(() => {});
		},
	};
};
