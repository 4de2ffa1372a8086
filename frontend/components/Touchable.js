import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Pressable } from "react-native";

/** The base of everything that is tapped: it shrinks under the finger, with a light haptic. */
export const Touchable = ({ onPress, disabled, shrinkTo = 0.98, style, ...rest }) => (
	<Pressable
		role="button"
		disabled={disabled}
		onPress={() => {
			// A phone with no vibration motor rejects the call.
			impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
			onPress();
		}}
		style={({ pressed }) => [
			style,
			pressed && { opacity: 0.9, transform: [{ scale: shrinkTo }] },
		]}
		{...rest}
	/>
);
