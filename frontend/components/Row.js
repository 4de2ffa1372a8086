import { View } from "react-native";
import { space } from "../theme";

/** Children side by side, centred vertically. `spread` pushes them to both ends. */
export const Row = ({ gap = space.gap, spread, wrap, style, ...rest }) => (
	<View
		style={[
			{ flexDirection: "row", alignItems: "center", gap },
			spread && { justifyContent: "space-between" },
			wrap && { flexWrap: "wrap" },
			style,
		]}
		{...rest}
	/>
);
