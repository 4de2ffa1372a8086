import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useOffline } from "../hooks/useOffline";
import { useSession } from "../hooks/useSession";
import { catchUp, withdrawDeadAlerts } from "../services/notifications";
import { tray } from "../services/tray";
import { followNotifications } from "../store/push";
import { useGetOpenRequestsQuery } from "../store/requests";
import { navigationRef } from "./navigationRef";
import { createNewsToasts } from "./newsToasts";

const SCREENS = { customer: "RequestStatus", provider: "RequestDetail" };

const requestOnScreen = () => navigationRef.getCurrentRoute()?.params?.requestId;

const openRequest = (role, requestId) => {
	if (!navigationRef.isReady()) {
		const stopWaiting = navigationRef.addListener("ready", () => {
			stopWaiting();
			openRequest(role, requestId);
		});
	} else if (requestOnScreen() !== requestId) {
		navigationRef.navigate(SCREENS[role], { requestId });
	}
};

/** Shows the signed-in user's notifications and follows taps on them. One per role's stack. */
export const useNotifications = () => {
	const dispatch = useDispatch();
	const offline = useOffline();
	const { id, role } = useSession().user ?? {};

	useEffect(() => {
		if (!id) return undefined;
		const open = ({ userId, requestId }) => userId === id && openRequest(role, requestId);
		const toasts = createNewsToasts(open);
		const stops = [
			toasts.stop,
			dispatch(followNotifications(toasts.show)),
			tray.onTap(open),
			navigationRef.addListener("state", () => toasts.noteOpened(requestOnScreen())),
		];
		return () => stops.forEach(stop => stop());
	}, [dispatch, id, role]);

	useEffect(() => {
		if (!offline) catchUp();
	}, [offline]);

	// A provider's own answer brings no notification, and it may settle other requests too.
	const { data: open } = useGetOpenRequestsQuery(undefined, {
		skip: role !== "provider",
	});
	useEffect(() => {
		if (open) withdrawDeadAlerts();
	}, [open]);
};
