import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Pressable } from "react-native";

/** The base of everything that is tapped: it shrinks under the finger, with a light haptic. */
export const Touchable = ({
	role = "button",
	onPress,
	shrinkTo = 0.98,
	style,
	...rest
}) => {
	const press = () => {
		// A phone with no vibration motor rejects the call.
		impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
		onPress();
	};
	// In a browser the space bar presses only buttons, unless we see to it.
	const pressOnSpace = event => {
		if (event.key !== " " || rest.disabled) return;
		event.preventDefault();
		press();
	};
	return (
		<Pressable
			role={role}
			onPress={press}
			onKeyDown={role === "button" ? undefined : pressOnSpace}
			style={({ pressed }) => [
				style,
				pressed && { opacity: 0.9, transform: [{ scale: shrinkTo }] },
			]}
			{...rest}
		/>
	);
};
