import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "../theme";

/** A list's `refreshControl`. It spins for a pull only, not for refreshes in the background. */
export const usePullToRefresh = onRefresh => {
	const { colors } = useTheme();
	const [pulled, setPulled] = useState(false);
	const refresh = async () => {
		setPulled(true);
		await onRefresh();
		setPulled(false);
	};
	return (
		onRefresh && (
			<RefreshControl
				refreshing={pulled}
				onRefresh={refresh}
				tintColor={colors.muted}
				colors={[colors.fill]}
				progressBackgroundColor={colors.card}
			/>
		)
	);
};
